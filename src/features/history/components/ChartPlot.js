import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { SERIES_COLOR_NAMES } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { useTheme } from '../../../shared/theme';
import { getTimeTicks } from '../chart/axes';
import { getChartPaths } from '../chart/paths';
import { TimeAxis, ValueAxis } from './ChartAxes';
import { HatchPattern } from './HatchPattern';

/** Draws the axes and bars of a chart. Touch targets and spoken labels are ChartOverlay's. */
export const ChartPlot = memo(function ChartPlot({ chart }) {
  const { colors } = useTheme();
  const format = useFormat();
  const outlineId = useId();
  const hatchId = useId();

  const { history, bars, frame, axisMaximum, valueTicks, unit } = chart;
  const { width, height, padding } = frame;
  const plot = {
    left: padding.left,
    top: padding.top,
    width: width - padding.left - padding.right,
    height: height - padding.top - padding.bottom,
  };
  const paths = getChartPaths(bars, axisMaximum, plot);
  const getFill = (seriesKey) =>
    seriesKey === 'pendingExport'
      ? `url(#${hatchId})`
      : colors.series[SERIES_COLOR_NAMES[seriesKey]];

  return (
    <Svg width={width} height={height}>
      <Defs>
        <HatchPattern id={hatchId} />
        <ClipPath id={outlineId}>
          <Path d={paths.outline} />
        </ClipPath>
      </Defs>
      <Path d={paths.gaps} fill={colors.track} />
      <ValueAxis frame={frame} ticks={valueTicks} unit={unit} />
      <TimeAxis
        frame={frame}
        ticks={getTimeTicks(history, plot.width, format)}
        barCount={bars.length}
      />
      <Path d={paths.zeros} fill={colors.borderStrong} />
      <G clipPath={`url(#${outlineId})`}>
        {Object.entries(paths.series).map(([seriesKey, pathData]) => (
          <Path key={seriesKey} d={pathData} fill={getFill(seriesKey)} />
        ))}
      </G>
    </Svg>
  );
});
