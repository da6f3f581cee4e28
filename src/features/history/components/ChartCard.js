import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRateProvisional } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { spacing, useTheme } from '../../../shared/theme';
import { Card, Figure, Text, Touchable } from '../../../shared/ui';
import { usePreferences } from '../../preferences/hooks';
import { CHARTS } from '../chart/bars';
import { getLegendRows } from '../chart/legend';
import { ChartExplanationSheet } from './ChartExplanationSheet';
import { ChartLegend } from './ChartLegend';
import { Comparison } from './Comparison';
import { StackedChart } from './StackedChart';

const InfoButton = memo(function InfoButton({ label, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.infoButton}>
      <InfoIcon size={20} color={colors.textSecondary} />
    </Touchable>
  );
});

/** One of CHARTS with its total, comparison and legend. `showsRate` adds its rate to the header. */
export const ChartCard = memo(function ChartCard({ history, chartName, showsRate, onDrillDown }) {
  const { t } = useTranslation('history');
  const { formatKWhValue, formatPercent } = useFormat();
  const { chartUnit } = usePreferences();
  const [isExplaining, setIsExplaining] = useState(false);
  const explainChart = useCallback(() => setIsExplaining(true), []);

  const { totals, hasStorage, level } = history;
  const { getSeries, totalField, rateName } = CHARTS[chartName];
  const legendRows = getLegendRows(getSeries(totals.energy, hasStorage), totals);

  return (
    <Card style={styles.card}>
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
        <Figure value={formatKWhValue(totals.energy[totalField])} unit="kWh" />
        <Comparison history={history} totalField={totalField} />
      </View>
      <InfoButton label={t(`${chartName}.about`)} onPress={explainChart} />
      <StackedChart
        history={history}
        chartName={chartName}
        unit={chartUnit}
        onDrillDown={onDrillDown}
      />
      <ChartLegend rows={legendRows} onPress={explainChart} />
      {isExplaining && (
        <ChartExplanationSheet
          chartName={chartName}
          seriesKeys={legendRows.map(({ key }) => key)}
          level={level}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titleLine: { paddingRight: spacing.xl },
  infoButton: {
    position: 'absolute',
    top: 3,
    right: 2,
    width: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
