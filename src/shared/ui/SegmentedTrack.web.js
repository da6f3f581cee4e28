import { View } from 'react-native';

import { createStyles, radius } from '../theme';

// In a browser the library logs warnings (useNativeDriver, shadow props) and adds tab stops.
export function SegmentedTrack({ segmentCount, selectedIndex }) {
  const styles = useStyles();
  const segmentPercent = 100 / segmentCount;
  const position = {
    width: `${segmentPercent}%`,
    left: `${segmentPercent * selectedIndex}%`,
  };

  return (
    <View style={styles.track}>
      {selectedIndex === undefined ? null : (
        <View style={[styles.segment, position]}>
          <View style={styles.thumb} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flex: 1,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  segment: { flex: 1, paddingHorizontal: 2, paddingVertical: 3 },
  thumb: {
    flex: 1,
    borderRadius: radius.field,
    backgroundColor: colors.selectedTrack,
    ...shadows.thumb,
  },
}));
