import { memo } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';

import { fonts, useTheme } from '../../../shared/theme';

const LABEL_SIZE = 11;
const LABEL_PADDING = 6;

// victory-native draws a line even when it is transparent; an empty component skips it.
function Nothing() {
  return null;
}

function getAxisProps({ width, height, padding }) {
  return {
    standalone: false,
    width,
    height,
    padding,
    axisComponent: <Nothing />,
    tickComponent: <Nothing />,
  };
}

function getLabelStyle(colors) {
  return {
    fill: colors.textSecondary,
    fontFamily: fonts.regular,
    fontSize: LABEL_SIZE,
    padding: LABEL_PADDING,
  };
}

export const ValueAxis = memo(function ValueAxis({ frame, ticks, unit }) {
  const { colors } = useTheme();

  return (
    <>
      <SvgText
        x={frame.padding.left - LABEL_PADDING}
        y={LABEL_SIZE}
        textAnchor="end"
        fill={colors.textSecondary}
        fontFamily={fonts.semibold}
        fontSize={LABEL_SIZE}
      >
        {unit}
      </SvgText>
      <VictoryAxis
        {...getAxisProps(frame)}
        dependentAxis
        crossAxis={false}
        offsetX={frame.padding.left}
        domain={[0, ticks.at(-1).value]}
        tickValues={ticks.map(({ value }) => value)}
        tickFormat={ticks.map(({ label }) => label)}
        style={{
          grid: { stroke: colors.border, strokeWidth: 1, strokeDasharray: 'none' },
          ticks: { size: 0 },
          tickLabels: getLabelStyle(colors),
        }}
      />
    </>
  );
});

export function TimeAxis({ frame, ticks, barCount }) {
  const { colors } = useTheme();

  return (
    <VictoryAxis
      {...getAxisProps(frame)}
      gridComponent={<Nothing />}
      offsetY={frame.padding.bottom}
      domain={[0, barCount]}
      tickValues={ticks.map(({ index }) => index + 0.5)}
      tickFormat={ticks.map(({ label }) => label)}
      style={{ ticks: { size: 0 }, tickLabels: getLabelStyle(colors) }}
    />
  );
}
