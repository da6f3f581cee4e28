import { Pressable, View } from 'react-native';

import { createStyles, radius, spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { SeriesSwatch } from './SeriesSwatch';

/** Sits above the plot, clear of the finger. The bar's spoken label says the same. */
export function ChartTooltip({ details, onClose }) {
  const styles = useStyles();

  return (
    <Pressable
      testID="chart-tooltip"
      aria-hidden
      tabIndex={-1}
      onPress={onClose}
      style={styles.box}
    >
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
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  box: {
    position: 'absolute',
    bottom: '100%',
    right: -spacing.sm,
    maxWidth: '100%',
    marginBottom: -20,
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
