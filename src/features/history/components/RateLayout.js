import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompact, useIsWide } from '../../../shared/theme';

const RATE_NAMES = ['selfConsumption', 'selfSufficiency'];

// The widths, at the default font size, that one and two one-line rate cards need.
const MIN_WIDTH_FOR_ROW = 310;
const MIN_WIDTH_FOR_ROW_PAIR = 680;

/**
 * Lays out the two cards of `renderRate(rateName, isRow)`, then the cards in `children`: beside the
 * rates in the wide layout, and below them otherwise.
 */
export function RateLayout({ renderRate, children }) {
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  const fitsRow = !useIsCompact(MIN_WIDTH_FOR_ROW);
  const fitsRowPair = !useIsCompact(MIN_WIDTH_FOR_ROW_PAIR);
  const sideCards = Children.toArray(children);
  const isStacked = isCompact || (isWide && sideCards.length > 0);
  const isRow = isStacked ? fitsRow : fitsRowPair;

  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, !isStacked && styles.row, isWide && styles.column]}>
        {RATE_NAMES.map((rateName) => (
          <View key={rateName} style={isStacked ? styles.stackedRate : styles.column}>
            {renderRate(rateName, isRow)}
          </View>
        ))}
      </View>
      {sideCards.map((card) => (
        <View key={card.key} style={isWide && styles.column}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  stackedRate: { flexGrow: 1 },
});
