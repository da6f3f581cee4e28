import { Pressable, View } from 'react-native';

import { createStyles, radius, spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { SeriesSwatch } from './SeriesSwatch';

const EDGE_OVERHANG = spacing.md;

/**
 * Sits on the point `anchorX`, `anchorY` of the chart, above the finger. It is hidden from screen
 * readers, because the bar's spoken label has the same text.
 */
export function ChartTooltip({ details, anchorX, anchorY, chartWidth, onClose }) {
  const styles = useStyles();

  // The spacers share the free width in the ratio of the anchor's distances to the edges, which
  // keeps the box over the anchor and inside the card without measuring it.
  return (
    <View aria-hidden style={[styles.track, { marginBottom: -anchorY }]}>
      <View style={[styles.spacer, { flexGrow: anchorX + EDGE_OVERHANG }]} />
      <Pressable testID="chart-tooltip" tabIndex={-1} onPress={onClose} style={styles.box}>
        <Text variant="label" weight="bold" color="onInverse">
          {details.title} · {details.totalText}
        </Text>
        {details.rows.map(({ key, name, text }) => (
          <View key={key} style={styles.row}>
            <SeriesSwatch seriesKey={key} />
            <Text variant="small" color="onInverse" style={styles.name}>
              {name}
            </Text>
            <Text variant="small" weight="semibold" color="onInverse">
              {text}
            </Text>
          </View>
        ))}
        {details.note && (
          <Text variant="small" color="onInverse">
            {details.note}
          </Text>
        )}
      </Pressable>
      <View style={[styles.spacer, { flexGrow: chartWidth - anchorX + EDGE_OVERHANG }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    position: 'absolute',
    bottom: '100%',
    left: -EDGE_OVERHANG,
    right: -EDGE_OVERHANG,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  spacer: { height: 0 },
  box: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    gap: 1,
    borderRadius: radius.field,
    backgroundColor: colors.inverse,
    ...shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1, flexShrink: 1, marginRight: spacing.sm },
}));
