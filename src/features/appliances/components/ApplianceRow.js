import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useIsCompact, useTheme } from '../../../shared/theme';
import { IconTile, Row, Text, Touchable } from '../../../shared/ui';
import { getApplianceIcon } from '../presets';
import { useApplianceFormat } from '../useApplianceFormat';

// Below these widths, the icon or the badge would make the longest line of text wrap.
const MIN_WIDTH_FOR_ICON = 360;
const MIN_WIDTH_FOR_TRAILING_BADGE = 300;

/** `badge` narrows only the name's line, so that `children` have the same width in every row. */
export function ApplianceRow({ appliance, badge, badgeCaption, onPress, children }) {
  const { t } = useTranslation('appliances');
  const { colors } = useTheme();
  const { formatSummary } = useApplianceFormat();
  const isIconHidden = useIsCompact(MIN_WIDTH_FOR_ICON);
  const isBadgeBelowName = useIsCompact(MIN_WIDTH_FOR_TRAILING_BADGE);

  return (
    <Touchable
      highlight
      accessibilityHint={t('form.editTitle')}
      onPress={onPress}
      style={styles.row}
    >
      {!isIconHidden && <IconTile icon={getApplianceIcon(appliance.name)} />}
      <View style={styles.lines}>
        <Row wrap={isBadgeBelowName} align="flex-start">
          <Text variant="subheading" style={isBadgeBelowName ? styles.fullWidthName : styles.name}>
            {appliance.name}
          </Text>
          {badge}
        </Row>
        <Row wrap justify="space-between" gap={0} style={styles.summaryLine}>
          <Text variant="caption" color="textSecondary">
            {formatSummary(appliance)}
          </Text>
          {badgeCaption && (
            <Text variant="small" color="textSecondary">
              {badgeCaption}
            </Text>
          )}
        </Row>
        {children}
        {appliance.isUnsent && (
          <Row gap={spacing.xs}>
            <CloudArrowUpIcon aria-hidden size={15} weight="bold" color={colors.marginal} />
            <Text variant="caption" color="marginal">
              {t('unsent')}
            </Text>
          </Row>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    outlineOffset: -2,
  },
  lines: { flex: 1, gap: 1 },
  name: { flex: 1, minWidth: 0, alignSelf: 'center' },
  fullWidthName: { width: '100%' },
  summaryLine: { columnGap: spacing.sm },
});
