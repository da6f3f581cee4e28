import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, useTheme } from '../../../shared/theme';
import { Card, Touchable } from '../../../shared/ui';
import { usePreferences } from '../../preferences/hooks';
import { CHARTS } from '../chart/bars';
import { getLegendRows } from '../chart/legend';
import { useChartHeight } from '../chart/useChartHeight';
import { ChartExplanationSheet } from './ChartExplanationSheet';
import { ChartHeader } from './ChartHeader';
import { ChartLegend } from './ChartLegend';
import { StackedChart } from './StackedChart';

const InfoButton = memo(function InfoButton({ label, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.infoButton}>
      <InfoIcon aria-hidden size={20} color={colors.textSecondary} />
    </Touchable>
  );
});

/**
 * One of CHARTS with its total, comparison and legend. `isSummary` suits a screen without rate
 * cards: the header shows the chart's rate, and the chart is shorter.
 */
export const ChartCard = memo(function ChartCard({ history, chartName, isSummary, onDrillDown }) {
  const { t } = useTranslation('history');
  const { chartUnit } = usePreferences();
  const chartHeight = useChartHeight(isSummary);
  const [hasTooltip, setHasTooltip] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);
  const explainChart = useCallback(() => setIsExplaining(true), []);

  const { totals, hasStorage, level } = history;
  const { getSeries } = CHARTS[chartName];
  const legendRows = getLegendRows(getSeries(totals.energy, hasStorage), totals);

  return (
    <Card style={styles.card}>
      <ChartHeader
        history={history}
        chartName={chartName}
        showsRate={isSummary}
        style={hasTooltip && styles.coveredHeader}
      />
      <InfoButton label={t(`${chartName}.about`)} onPress={explainChart} />
      <StackedChart
        history={history}
        chartName={chartName}
        unit={chartUnit}
        height={chartHeight}
        onDrillDown={onDrillDown}
        onTooltipToggle={setHasTooltip}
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
  // The tooltip covers part of the header, whose cut-off text would compete with it.
  coveredHeader: { opacity: 0 },
  infoButton: {
    position: 'absolute',
    top: 3,
    right: 2,
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
