import { memo, useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canDrillDown, getPeriod } from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { getBucketDate } from '../chart/axes';
import { getBarDetails } from '../chart/barDetails';
import { useBarSelection } from '../chart/useBarSelection';
import { BarHighlight } from './BarHighlight';
import { BarTarget } from './BarTarget';
import { ChartTooltip } from './ChartTooltip';

/** The interactive layer over a ChartPlot: a target per bar, the highlight and the tooltip. */
export const ChartOverlay = memo(function ChartOverlay({
  chart,
  label,
  onDrillDown,
  onTooltipToggle,
}) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { history, bars, unit, frame } = chart;
  const { left, top } = frame.padding;
  const columnWidth = (frame.width - left) / bars.length;

  const details = useMemo(
    () => getBarDetails(bars, history, unit, t, format),
    [bars, history, unit, t, format],
  );
  const readableIndexes = useMemo(
    () => details.flatMap((barDetails, index) => (barDetails ? [index] : [])),
    [details],
  );
  const openBar = useCallback(
    (index) => onDrillDown(getPeriod(history.level, getBucketDate(history.buckets[index]))),
    [history, onDrillDown],
  );
  const { activeIndex, barHandlers, plotHandlers } = useBarSelection(
    `${history.from}/${history.to}/${history.level}`,
    readableIndexes,
    columnWidth,
    canDrillDown(history.level) ? openBar : undefined,
  );
  const tabStopIndex = activeIndex ?? readableIndexes[0];
  const hasTooltip = activeIndex !== null;

  useEffect(() => {
    onTooltipToggle(hasTooltip);
  }, [hasTooltip, onTooltipToggle]);

  return (
    <>
      {hasTooltip && <BarHighlight chart={chart} index={activeIndex} />}
      <View
        role="group"
        aria-label={label}
        style={[styles.targets, { left, top }]}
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
      {hasTooltip && (
        <ChartTooltip
          details={details[activeIndex]}
          anchorX={left + (activeIndex + 0.5) * columnWidth}
          anchorY={top}
          chartWidth={frame.width}
          onClose={barHandlers.clearSelection}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  targets: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    // In a phone's browser, a sideways slide reads the bars and a vertical one scrolls.
    touchAction: 'pan-y',
    userSelect: 'none',
  },
  column: { flex: 1 },
});
