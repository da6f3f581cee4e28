import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { spacing } from '../../../shared/theme';
import { getAxisMaximum, getValueTicks } from '../chart/axes';
import { getBars } from '../chart/bars';
import { ChartOverlay } from './ChartOverlay';
import { ChartPlot } from './ChartPlot';

const PADDING = { top: 24, right: 0, bottom: 26 };
const MIN_LEFT_PADDING = 32;
const LABEL_CHARACTER_WIDTH = 7;
const OVERLAY_DELAY_MS = 120;

export function StackedChart({ history, chartName, unit, height, onDrillDown, onTooltipToggle }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const chart = useMemo(() => {
    const bars = getBars(history, chartName, unit);
    const axisMaximum = getAxisMaximum(bars);
    const valueTicks = getValueTicks(axisMaximum, format);
    const left = Math.max(
      MIN_LEFT_PADDING,
      ...valueTicks.map(({ label }) => (label.length + 1) * LABEL_CHARACTER_WIDTH),
    );
    const frame = { width, height, padding: { ...PADDING, left } };
    return { history, bars, unit, axisMaximum, valueTicks, frame };
  }, [history, chartName, unit, width, height, format]);

  // The overlay is invisible and has up to 100 targets, so it takes a new history only after the
  // visible content has rendered.
  const debouncedChart = useDebouncedValue(chart, OVERLAY_DELAY_MS);
  const overlayChart = debouncedChart.history === history ? chart : debouncedChart;

  return (
    <View
      style={[styles.chart, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.drawing}>
        {width > 0 && <ChartPlot chart={chart} />}
      </View>
      <ChartOverlay
        chart={overlayChart}
        label={t(`${chartName}.chart`)}
        onDrillDown={onDrillDown}
        onTooltipToggle={onTooltipToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
  // Out of the layout flow, so that the drawing's width never stops the chart from shrinking.
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
