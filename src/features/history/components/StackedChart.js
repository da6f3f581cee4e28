import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useIsWide } from '../../../shared/theme';
import { getAxisMaximum } from '../chart/axes';
import { getBars } from '../chart/bars';
import { ChartOverlay } from './ChartOverlay';
import { ChartPlot } from './ChartPlot';

const HEIGHT = 168;
const WIDE_HEIGHT = 204;
const PADDING = { top: 24, right: 0, bottom: 26 };
const MIN_LEFT_PADDING = 32;
const LABEL_CHARACTER_WIDTH = 7;
const OVERLAY_DELAY_MS = 120;

export function StackedChart({ history, chartName, unit, onDrillDown }) {
  const { t } = useTranslation('history');
  const { formatNumber } = useFormat();
  const height = useIsWide() ? WIDE_HEIGHT : HEIGHT;
  const [width, setWidth] = useState(0);

  const chart = useMemo(() => {
    const bars = getBars(history, chartName, unit);
    const axisMaximum = getAxisMaximum(bars);
    const valueTicks = [0, axisMaximum / 2, axisMaximum].map((value) => ({
      value,
      label: formatNumber(value / 1000, 3),
    }));
    const left = Math.max(
      MIN_LEFT_PADDING,
      ...valueTicks.map(({ label }) => (label.length + 1) * LABEL_CHARACTER_WIDTH),
    );
    const frame = { width, height, padding: { ...PADDING, left } };
    return { history, bars, unit, valueTicks, frame };
  }, [history, chartName, unit, width, height, formatNumber]);

  // The overlay is invisible and has up to 100 targets, so it takes a new history only after the
  // visible content has rendered.
  const debouncedChart = useDebouncedValue(chart, OVERLAY_DELAY_MS);
  const overlayChart = debouncedChart.history === history ? chart : debouncedChart;

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.drawing}>
        {width > 0 && <ChartPlot chart={chart} />}
      </View>
      <ChartOverlay
        chart={overlayChart}
        label={t(`${chartName}.chart`)}
        onDrillDown={onDrillDown}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of the layout flow, so that the drawing's width never stops the chart from shrinking.
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
