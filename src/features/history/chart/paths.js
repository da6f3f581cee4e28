const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 36;
const MAX_CORNER_RADIUS = 4;
const ZERO_MARK_HEIGHT = 2;

function drawRectangle(x, top, width, height) {
  return `M${x} ${top}h${width}v${height}h${-width}Z`;
}

function drawRoundedTop(x, top, width, height) {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2, height);
  return (
    `M${x} ${top + height}V${top + radius}q0 ${-radius} ${radius} ${-radius}` +
    `H${x + width - radius}q${radius} 0 ${radius} ${radius}V${top + height}Z`
  );
}

/**
 * Returns the SVG path data of a chart whose plot is the rectangle `{ left, top, width, height }`.
 * All bars of a series are one path, which renders several times faster than a node per segment.
 */
export function getChartPaths(bars, axisMaximum, { left, top, width, height }) {
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const baseline = top + height;
  const scale = height / axisMaximum;
  const paths = { series: {}, outline: '', gaps: '', zeros: '' };

  bars.forEach(({ total, segments, isGap }, index) => {
    const columnLeft = left + index * columnWidth;
    const x = columnLeft + (columnWidth - barWidth) / 2;

    if (isGap) {
      paths.gaps += drawRectangle(columnLeft, top, columnWidth, height);
    } else if (total === 0) {
      paths.zeros += drawRectangle(x, baseline - ZERO_MARK_HEIGHT, barWidth, ZERO_MARK_HEIGHT);
    } else if (total !== null) {
      paths.outline += drawRoundedTop(x, baseline - total * scale, barWidth, total * scale);
      let segmentTop = baseline;
      for (const { key, value } of segments.filter((segment) => segment.value > 0)) {
        segmentTop -= value * scale;
        paths.series[key] =
          (paths.series[key] ?? '') + drawRectangle(x, segmentTop, barWidth, value * scale);
      }
    }
  });

  return paths;
}
