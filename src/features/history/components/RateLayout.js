import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { Columns } from '../../../shared/ui';

const RATE_NAMES = ['selfConsumption', 'selfSufficiency'];

// Below this width, at the default font size, two rate cards no longer fit side by side.
const MIN_WIDTH_FOR_RATE_PAIR = 360;

/** Lays out the two cards of `renderRate(rateName, isRow)` and an optional `sideCard`. */
export function RateLayout({ renderRate, sideCard }) {
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const isRow = isWide || width / fontScale < MIN_WIDTH_FOR_RATE_PAIR;
  const rateCards = RATE_NAMES.map((rateName) => renderRate(rateName, isRow));

  return (
    <Columns>
      {isWide && !sideCard ? (
        rateCards
      ) : (
        <View style={[styles.rates, !isRow && styles.ratePair]}>{rateCards}</View>
      )}
      {sideCard}
    </Columns>
  );
}

const styles = StyleSheet.create({
  rates: { flexGrow: 1, gap: spacing.md },
  ratePair: { flexDirection: 'row' },
});
