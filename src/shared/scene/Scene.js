import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import batteryImage from '../../assets/scene/battery.png';
import cloudImage from '../../assets/scene/cloud.png';
import dayHomesImage from '../../assets/scene/homes-day.png';
import nightHomesImage from '../../assets/scene/homes-night.png';
import moonImage from '../../assets/scene/moon.png';
import sunImage from '../../assets/scene/sun.png';
import { useTheme } from '../theme';
import { FlowDots } from './FlowDots';

// Every layer and coordinate uses the viewBox of the files in assets/source.
const WIDTH = 390;
const HEIGHT = 230;
const BATTERY_GAUGE_HEIGHT = 20;

const SKY_LAYERS = {
  sunny: [sunImage, dayHomesImage],
  cloudy: [cloudImage, dayHomesImage],
  night: [moonImage, nightHomesImage],
};

const FLOW_CURVES = {
  solar: [{ start: [84, 54], control: [128, 54], end: [156, 86], dotCount: 9 }],
  export: [
    { start: [270, 130], control: [292, 124], end: [306, 100], dotCount: 5 },
    { start: [282, 148], control: [302, 157], end: [322, 153], dotCount: 4 },
  ],
  charge: [{ start: [186, 104], control: [218, 108], end: [220, 150], dotCount: 7 }],
  discharge: [{ start: [216, 182], control: [186, 200], end: [160, 168], dotCount: 7 }],
  import: [{ start: [54, 120], control: [82, 100], end: [112, 122], dotCount: 7 }],
};

/**
 * A home between the grid and its neighbours.
 *
 * @param {object} props
 * @param {'sunny' | 'cloudy' | 'night'} props.sky
 * @param {Array<keyof FLOW_CURVES>} props.flows
 * @param {string} [props.label] Spoken description; without it the scene is decorative.
 */
export function Scene({ sky, flows, hasBattery, socPct, isAnimated, label }) {
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);
  const layers = hasBattery ? [...SKY_LAYERS[sky], batteryImage] : SKY_LAYERS[sky];
  const flowColors = { solar: colors.sun, charge: colors.series.solar, discharge: colors.liveDot };
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View
      {...accessibilityProps}
      style={styles.scene}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / WIDTH)}
    >
      {layers.map((source, index) => (
        <Image key={index} source={source} fadeDuration={0} style={styles.layer} />
      ))}
      {hasBattery && socPct > 0 && (
        <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.layer}>
          <Polygon points={getBatteryGaugePoints(socPct)} fill={colors.liveDot} />
        </Svg>
      )}
      {flows.flatMap((flow) =>
        FLOW_CURVES[flow].map((curve, index) => (
          <FlowDots
            key={`${flow}-${index}`}
            curve={curve}
            scale={scale}
            color={flowColors[flow] ?? colors.onSky}
            isAnimated={isAnimated}
          />
        )),
      )}
    </View>
  );
}

function getBatteryGaugePoints(socPct) {
  const height = (BATTERY_GAUGE_HEIGHT * socPct) / 100;
  return `226,173 215.2,177.3 215.2,${177.3 - height} 226,${173 - height}`;
}

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
