import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet } from 'react-native';

import { radius, useTheme } from '../theme';

/** The track and sliding thumb behind the labels of SegmentedControl. */
export function SegmentedTrack({ segmentCount, selectedIndex }) {
  const { colors, isDark } = useTheme();

  return (
    <NativeSegmentedControl
      values={Array(segmentCount).fill('')}
      selectedIndex={selectedIndex}
      appearance={isDark ? 'dark' : 'light'}
      backgroundColor={colors.track}
      tintColor={colors.selectedTrack}
      sliderStyle={styles.thumb}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: '100%', borderRadius: radius.button },
  thumb: { borderRadius: radius.field },
});
