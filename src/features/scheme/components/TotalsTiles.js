import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompact, useIsExtraWide } from '../../../shared/theme';
import { Card, GradientCard, Text } from '../../../shared/ui';
import { getEnergyTotals, hasSevenDigitAmount } from '../energyTotals';
import { PartialMark, TotalLabel, TotalValue } from './totalParts';

const MIN_WIDTH_FOR_ONE_ROW = 960;

/** The wide layout's totals. With a large font, the five tiles take two rows. */
export const TotalsTiles = memo(function TotalsTiles({ totals }) {
  const { t } = useTranslation('scheme');
  const isExtraWide = useIsExtraWide();
  const sizeStyles = isExtraWide ? largeStyles : smallStyles;
  const hasOneRow = !useIsCompact(MIN_WIDTH_FOR_ONE_ROW);
  const tileStyle = [styles.tile, sizeStyles.tile, !hasOneRow && styles.wrappedTile];
  const figureProps = {
    size: isExtraWide ? 'large' : 'small',
    style: [styles.figure, hasSevenDigitAmount(totals) && sizeStyles.sevenDigitFigure],
  };

  return (
    <View style={styles.tiles}>
      <GradientCard style={tileStyle}>
        <Text variant="label" color="onSky">
          {t('totals.production')}
        </Text>
        <TotalValue wh={totals.energy?.productionWh} color="onSky" {...figureProps} />
      </GradientCard>
      {getEnergyTotals(totals).map(({ name, seriesKey, wh, allocationState }) => (
        <Card key={name} style={[tileStyle, name === 'direct' && styles.longLabelTile]}>
          <View style={styles.heading}>
            <TotalLabel name={name} seriesKey={seriesKey} />
            {allocationState === 'partial' ? <PartialMark /> : null}
          </View>
          <View style={[styles.value, sizeStyles.value]}>
            <TotalValue wh={wh} allocationState={allocationState} {...figureProps} />
          </View>
        </Card>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: 0, justifyContent: 'space-between', gap: 2 },
  longLabelTile: { flexGrow: 1.12 },
  wrappedTile: { flexBasis: '30%' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexShrink: 1 },
});

// `value` has the height of a figure, so that a pending badge does not resize the tile.
const largeStyles = StyleSheet.create({
  value: { minHeight: 34 },
  sevenDigitFigure: { fontSize: 23 },
});

const smallStyles = StyleSheet.create({
  tile: { paddingHorizontal: 10 },
  value: { minHeight: 26 },
  sevenDigitFigure: { fontSize: 17 },
});
