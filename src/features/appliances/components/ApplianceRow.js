import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing, useTheme } from '../../../shared/theme';
import { IconTile, ListRow, Row, Text } from '../../../shared/ui';
import { getApplianceIcon } from '../presets';

const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

function formatCycle(cycleMin, t) {
  const hours = Math.floor(cycleMin / 60);
  const minutes = cycleMin % 60;

  if (hours === 0) return t('cycle.minutes', { minutes });
  if (minutes === 0) return t('cycle.hours', { hours });
  return t('cycle.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** `children` are extra lines under the power and the cycle. */
export function ApplianceRow({ appliance, badge, onPress, children }) {
  const { t } = useTranslation('appliances');
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isBadgeTrailing = width / fontScale >= MIN_WIDTH_FOR_TRAILING_BADGE;
  const { name, powerW, cycleMin, isUnsent } = appliance;

  return (
    <ListRow
      title={name}
      subtitle={t('summary', { power: formatNumber(powerW), cycle: formatCycle(cycleMin, t) })}
      leading={<IconTile icon={getApplianceIcon(name)} />}
      trailing={isBadgeTrailing && badge}
      accessibilityHint={t('form.editTitle')}
      onPress={onPress}
    >
      {isUnsent && (
        <Row gap={spacing.xs}>
          <CloudArrowUpIcon size={15} weight="bold" color={colors.marginal} />
          <Text variant="caption" color="marginal">
            {t('unsent')}
          </Text>
        </Row>
      )}
      {children}
      {!isBadgeTrailing && <Row style={styles.badgeLine}>{badge}</Row>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badgeLine: { marginTop: spacing.xs },
});
