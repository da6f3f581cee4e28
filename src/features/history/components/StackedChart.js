import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canDrillDown, getPeriod } from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { createStyles, useIsWide } from '../../../shared/theme';
import { getAxisMaximum, getBucketDate } from '../chart/axes';
import { getBarDetails } from '../chart/barDetails';
import { getBars } from '../chart/bars';
import { useBarSelection } from '../chart/useBarSelection';
import { BarTarget } from './BarTarget';
import { ChartPlot } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';

const HEIGHT = 168;
const WIDE_HEIGHT = 204;
const PADDING = { top: 24, right: 0, bottom: 26 };
const MIN_LEFT_PADDING = 32;
const LABEL_CHARACTER_WIDTH = 7;

export function StackedChart({ history, chartName, unit, onDrillDown }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const styles = useStyles();
  const height = useIsWide() ? WIDE_HEIGHT : HEIGHT;
  const [width, setWidth] = useState(0);

  const { bars, details, readableIndexes } = useMemo(() => {
    const chartBars = getBars(history, chartName, unit);
    const barDetails = getBarDetails(chartBars, history, unit, t, format);
    return {
      bars: chartBars,
      details: barDetails,
      readableIndexes: barDetails.flatMap((barText, index) => (barText ? [index] : [])),
    };
  }, [history, chartName, unit, t, format]);

  const axisMaximum = getAxisMaximum(bars);
  const valueTicks = useMemo(
    () =>
      [0, axisMaximum / 2, axisMaximum].map((value) => ({
        value,
        label: format.formatNumber(value / 1000, 3),
      })),
    [axisMaximum, format],
  );
  const left = Math.max(
    MIN_LEFT_PADDING,
    ...valueTicks.map(({ label }) => (label.length + 1) * LABEL_CHARACTER_WIDTH),
  );
  const frame = useMemo(
    () => ({ width, height, padding: { ...PADDING, left } }),
    [width, height, left],
  );

  const openBar = useCallback(
    (index) => onDrillDown(getPeriod(history.level, getBucketDate(history.buckets[index]))),
    [history, onDrillDown],
  );
  const { activeIndex, barHandlers, plotHandlers } = useBarSelection(
    readableIndexes,
    (width - left) / bars.length,
    canDrillDown(history.level) ? openBar : undefined,
  );
  const tabStopIndex = activeIndex ?? readableIndexes[0];

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.drawing}>
        {width > 0 && (
          <ChartPlot
            history={history}
            bars={bars}
            frame={frame}
            valueTicks={valueTicks}
            unit={unit}
          />
        )}
      </View>
      {activeIndex !== null && (
        <View style={[styles.columns, styles.dimming, { left }]}>
          <View style={[styles.dimmedColumns, { flex: activeIndex }]} />
          <View style={styles.column} />
          <View style={[styles.dimmedColumns, { flex: bars.length - activeIndex - 1 }]} />
        </View>
      )}
      <View
        role="group"
        aria-label={t(`${chartName}.chart`)}
        style={[styles.columns, styles.targets, { left }]}
        {...plotHandlers}
      >
        {details.map((barDetails, index) =>
          barDetails ? (
            <BarTarget
              key={index}
              index={index}
              label={barDetails.spokenLabel}
              isTabStop={index === tabStopIndex}
              handlers={barHandlers}
            />
          ) : (
            <View key={index} style={styles.column} />
          ),
        )}
      </View>
      {activeIndex !== null && (
        <ChartTooltip details={details[activeIndex]} onClose={barHandlers.clearSelection} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Out of the layout flow, so that the drawing's width never stops the chart from shrinking.
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  columns: { position: 'absolute', top: PADDING.top, right: 0, flexDirection: 'row' },
  column: { flex: 1 },
  dimming: { bottom: PADDING.bottom, pointerEvents: 'none' },
  dimmedColumns: { backgroundColor: colors.card, opacity: 0.6 },
  // In a phone's browser, a sideways slide reads the bars and a vertical one scrolls.
  targets: { bottom: 0, touchAction: 'pan-y', userSelect: 'none' },
}));
