import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRateProvisional } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { Figure, Text } from '../../../shared/ui';
import { CHARTS } from '../chart/bars';
import { Comparison } from './Comparison';

/** A chart's title, total and comparison. `showsRate` adds its rate. */
export function ChartHeader({ history, chartName, showsRate, style }) {
  const { t } = useTranslation('history');
  const { formatKiloValue, formatPercent } = useFormat();
  const { totals } = history;
  const { totalField, rateName } = CHARTS[chartName];

  return (
    <View style={style}>
      <View style={[styles.line, styles.titleLine]}>
        <Text role="heading" aria-level={2} variant="label" color="textSecondary">
          {t(`${chartName}.title`)}
        </Text>
        {showsRate && (
          <Text variant="caption" color="textSecondary">
            {t(`${rateName}.name`)}{' '}
            <Text variant="label" color="textSecondary">
              {formatPercent(totals[`${rateName}Rate`])}
            </Text>
            {isRateProvisional(rateName, totals) && ` (${t('provisional.mark')})`}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Figure value={formatKiloValue(totals.energy[totalField])} unit="kWh" />
        <Comparison history={history} totalField={totalField} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // Leaves room for the card's info button.
  titleLine: { paddingRight: spacing.xl },
});
