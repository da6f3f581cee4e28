import { View } from 'react-native';

import { createStyles } from '../../../shared/theme';

/** Dims every bar but the one at `index`, and joins that one to its tooltip with a line. */
export function BarHighlight({ chart, index }) {
  const styles = useStyles();
  const { bars, axisMaximum, frame } = chart;
  const { left, top, bottom } = frame.padding;
  const barHeightRatio = (bars[index].total ?? 0) / axisMaximum;

  return (
    <View style={[styles.plot, { left, top, bottom }]}>
      <View style={[styles.dimmedColumns, { flex: index }]} />
      <View style={styles.column}>
        <View style={[styles.line, { flex: 1 - barHeightRatio }]} />
        <View style={{ flex: barHeightRatio }} />
      </View>
      <View style={[styles.dimmedColumns, { flex: bars.length - index - 1 }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { position: 'absolute', right: 0, flexDirection: 'row', pointerEvents: 'none' },
  dimmedColumns: { backgroundColor: colors.card, opacity: 0.6 },
  column: { flex: 1, alignItems: 'center' },
  line: { width: 1, backgroundColor: colors.textSecondary },
}));
