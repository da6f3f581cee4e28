import { Line, Text as SvgText } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';

import { fonts, useTheme } from '../../../shared/theme';

const LABEL_SIZE = 11;
const LABEL_PADDING = 6;
const BASELINE_OFFSETS = { start: LABEL_SIZE - 1, middle: 4 };
const AXIS_STYLE = {
  ticks: { size: 0, stroke: 'none' },
  grid: { stroke: 'none' },
  tickLabels: { padding: LABEL_PADDING },
};

// Victory positions these primitives. Its own render several nodes each, and pass native-only
// accessibility props to the DOM.
function AxisLabel({ x, y, text, textAnchor, verticalAnchor, fontFamily = fonts.regular }) {
  const { colors } = useTheme();

  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSETS[verticalAnchor]}
      textAnchor={textAnchor}
      fill={colors.textSecondary}
      fontFamily={fontFamily}
      fontSize={LABEL_SIZE}
    >
      {text}
    </SvgText>
  );
}

function GridLine({ x1, x2, y1, y2, style }) {
  return <Line x1={x1} x2={x2} y1={y1} y2={y2} stroke={style.stroke} />;
}

function HiddenLine() {
  return null;
}

const AXIS_PROPS = {
  standalone: false,
  style: AXIS_STYLE,
  axisComponent: <HiddenLine />,
  tickLabelComponent: <AxisLabel />,
};

export function ValueAxis({ frame, ticks, unit }) {
  const { colors } = useTheme();

  return (
    <>
      <AxisLabel
        x={frame.padding.left - LABEL_PADDING}
        y={1}
        text={unit}
        textAnchor="end"
        verticalAnchor="start"
        fontFamily={fonts.semibold}
      />
      <VictoryAxis
        {...AXIS_PROPS}
        {...frame}
        dependentAxis
        crossAxis={false}
        style={{ ...AXIS_STYLE, grid: { stroke: colors.border } }}
        gridComponent={<GridLine />}
        offsetX={frame.padding.left}
        domain={[0, ticks.at(-1).value]}
        tickValues={ticks.map(({ value }) => value)}
        tickFormat={ticks.map(({ label }) => label)}
      />
    </>
  );
}

export function TimeAxis({ frame, ticks, barCount }) {
  return (
    <VictoryAxis
      {...AXIS_PROPS}
      {...frame}
      offsetY={frame.padding.bottom}
      domain={[0, barCount]}
      tickValues={ticks.map(({ index }) => index + 0.5)}
      tickFormat={ticks.map(({ label }) => label)}
    />
  );
}
