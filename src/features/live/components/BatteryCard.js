import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAllocationState } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { spacing, useTheme } from '../../../shared/theme';
import { Card, Figure, IconTile, ProgressBar, Row, Stack, Text } from '../../../shared/ui';
import { AmountRow } from '../../history/components/AmountRow';
import { MAX_UNWRAPPED_FONT_SCALE } from './fontScale';

export function BatteryCard({ capacityKWh, live, todayTotals, style }) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const format = useFormat();
  const socPct = live.snapshot?.socPct ?? null;
  const chargeRatio = socPct === null ? null : socPct / 100;

  return (
    <Card style={style}>
      <Stack style={styles.content}>
        <Row gap={spacing.md}>
          <IconTile icon={BatteryMediumIcon} tone="success" />
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="heading">
              {t('battery.title')}
            </Text>
            {capacityKWh ? (
              <Text variant="caption" color="textSecondary">
                {t('battery.capacity', { capacity: format.formatNumber(capacityKWh) })}
              </Text>
            ) : null}
          </View>
          <Figure
            value={format.formatPercentValue(chargeRatio)}
            unit={socPct === null ? undefined : '%'}
            color={live.isCurrent ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_UNWRAPPED_FONT_SCALE}
          />
        </Row>
        <ProgressBar
          value={chargeRatio}
          color={live.isCurrent ? colors.series.battery : colors.series.grid}
          label={socPct === null ? undefined : t('battery.charge')}
        />
        {todayTotals?.energy && (
          <View role="list">
            <AmountRow
              name={t('battery.surplus')}
              wh={todayTotals.energy.surplusWh}
              allocationState={getAllocationState(todayTotals)}
            />
          </View>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // In the wide layout, the card stretches to the height of the one beside it.
  content: { flexGrow: 1, justifyContent: 'space-between' },
  titles: { flex: 1 },
});
