import { useEffect, useId } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing, useIsWide, useTheme } from '../theme';
import { ScreenHeader } from './ScreenHeader';
import { setFooterHeight } from './toastStore';
import { usePullToRefresh } from './usePullToRefresh';

const MAX_WIDTHS = { narrow: 640, page: 1040, full: 1600, bleed: '100%' };

/** Without `title` and with `padded={false}`, the content starts under the status bar. */
export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  footer,
  onRefresh,
  scroll = true,
  width = 'page',
  padded = true,
  children,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const refreshProps = usePullToRefresh(onRefresh);

  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const gutter = { paddingHorizontal: isWide ? spacing.xl : spacing.lg };
  const bottomInset = footer ? 0 : insets.bottom;
  const content = [
    column,
    padded && [styles.content, gutter, !title && styles.contentWithoutHeader],
  ];
  const safeArea = {
    paddingTop: title || padded ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeArea, style]}>
      {title ? (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={onBack}
          actions={actions}
          style={[column, gutter]}
        />
      ) : null}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            content,
            { paddingBottom: bottomInset + (padded ? spacing.lg : 0) },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl {...refreshProps} tintColor={colors.link} colors={[colors.button]} />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, content, { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {footer ? <ScreenFooter contentStyle={[column, gutter]}>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

function ScreenFooter({ contentStyle, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footerId = useId();

  useEffect(() => () => setFooterHeight(footerId, 0), [footerId]);

  return (
    <View
      onLayout={(event) => setFooterHeight(footerId, event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View style={[styles.footerContent, contentStyle]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  contentWithoutHeader: { paddingTop: spacing.lg },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: spacing.sm },
}));
