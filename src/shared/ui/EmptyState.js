import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

export function EmptyState({
  icon: Icon,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={styles.halo} />
        <View style={styles.disc}>
          <Icon aria-hidden size={56} weight="duotone" color={colors.link} />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {onAction ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={() => onAction()}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
}

export function ErrorState({ icon = CloudWarningIcon, title, message, onRetry }) {
  const { t } = useTranslation('ui');

  return (
    <EmptyState
      icon={icon}
      title={title ?? t('error.title')}
      message={message ?? t('error.message')}
      actionLabel={t('retry')}
      actionIcon={ArrowClockwiseIcon}
      onAction={onRetry}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: 2 * spacing.xl,
  },
  illustration: { marginBottom: spacing.sm, padding: 14 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
    opacity: 0.4,
  },
  disc: {
    padding: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  text: { maxWidth: 400 },
  action: { marginTop: spacing.md, maxWidth: '100%' },
}));
