import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing, useIsWide, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

/** An open modal: a bottom sheet on a phone, a centered dialog in the wide layout. */
export function SheetFrame({ nestedSheet, ...panelProps }) {
  const { title, onClose } = panelProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  // A nested sheet takes the outer panel's place, over the outer sheet's scrim.
  return (
    <SheetModal label={title} onRequestClose={onClose}>
      {({ isNested, isCovered }) => (
        <>
          <KeyboardAvoidingView behavior="padding" style={[styles.fill, !isNested && styles.scrim]}>
            <View
              style={[styles.viewport, isWide && styles.wideViewport, { marginTop: insets.top }]}
            >
              <SheetPanel {...panelProps} isCovered={isCovered} />
              {/* After the panel, so that a browser gives the initial focus to the panel. */}
              <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
            </View>
          </KeyboardAvoidingView>
          {nestedSheet}
        </>
      )}
    </SheetModal>
  );
}

function SheetPanel({ title, onClose, footer, scroll = true, isCovered, children }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { translateY, panHandlers } = useSheetMotion(onClose);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isWide ? styles.dialog : { paddingBottom: Math.max(insets.bottom, spacing.md) },
        !scroll && styles.tallPanel,
        isCovered && styles.coveredPanel,
        { transform: [{ translateY }] },
      ]}
    >
      <View style={styles.dragArea} {...(!isWide && panHandlers)}>
        {isWide ? null : <View style={styles.handle} />}
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton
            variant="plain"
            icon={XIcon}
            color={colors.textSecondary}
            label={t('close')}
            onPress={onClose}
          />
        </View>
      </View>
      {scroll ? (
        <SheetScrollView contentContainerStyle={styles.body}>{children}</SheetScrollView>
      ) : (
        <View style={[styles.body, styles.fixedBody]}>{children}</View>
      )}
      {footer ? <View style={[styles.body, styles.footer]}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xl,
  },
  wideViewport: { justifyContent: 'center', paddingBottom: spacing.xl },
  backdrop: { position: 'absolute', inset: 0, cursor: 'auto' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: {
    maxWidth: 500,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
    ...shadows.floating,
  },
  coveredPanel: { opacity: 0 },
  tallPanel: { height: 720 },
  dragArea: { userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  fixedBody: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
