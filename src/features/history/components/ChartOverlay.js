import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canDrillDown, getPeriod } from '../../../entities/period';
import { useFormat } from '../../../shared/format';
import { createStyles } from '../../../shared/theme';
import { getBucketDate } from '../chart/axes';
import { getBarDetails } from '../chart/barDetails';
import { useBarSelection } from '../chart/useBarSelection';
import { BarTarget } from './BarTarget';
import { ChartTooltip } from './ChartTooltip';

/** The interactive layer over a ChartPlot: a target per bar, the highlight and the tooltip. */
export const ChartOverlay = memo(function ChartOverlay({ chart, label, onDrillDown }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const styles = useStyles();
  const { history, bars, unit, frame } = chart;
  const { left, top, bottom } = frame.padding;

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
    (frame.width - left) / bars.length,
    canDrillDown(history.level) ? openBar : undefined,
  );
  const tabStopIndex = activeIndex ?? readableIndexes[0];

  return (
    <>
      {activeIndex !== null && (
        <View style={[styles.columns, styles.highlight, { left, top, bottom }]}>
          <View style={[styles.dimmedColumns, { flex: activeIndex }]} />
          <View style={styles.column} />
          <View style={[styles.dimmedColumns, { flex: bars.length - activeIndex - 1 }]} />
        </View>
      )}
      <View
        role="group"
        aria-label={label}
        style={[styles.columns, styles.targets, { left, top }]}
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
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  columns: { position: 'absolute', right: 0, flexDirection: 'row' },
  column: { flex: 1 },
  highlight: { pointerEvents: 'none' },
  dimmedColumns: { backgroundColor: colors.card, opacity: 0.6 },
  // In a phone's browser, a sideways slide reads the bars and a vertical one scrolls.
  targets: { bottom: 0, touchAction: 'pan-y', userSelect: 'none' },
}));
