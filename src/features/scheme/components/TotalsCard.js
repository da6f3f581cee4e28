import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { SolarPanelIcon } from 'phosphor-react-native/src/icons/SolarPanel';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompact, useTheme } from '../../../shared/theme';
import { Card, GradientCard, Text } from '../../../shared/ui';
import { usePeriodLink } from '../../history/usePeriodLink';
import { getEnergyTotals, hasSevenDigitAmount } from '../energyTotals';
import { PartialMark, TotalLabel, TotalValue } from './totalParts';
import { TotalsFootnote } from './TotalsFootnote';

const MIN_WIDTH_FOR_TWO_COLUMNS = 300;
const MIN_WIDTH_FOR_SEVEN_DIGITS = 380;

/** The phone layout's totals, as a link to the charts of the same period. */
export const TotalsCard = memo(function TotalsCard({ totals, periodState }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const linkProps = usePeriodLink('SchemeCharts', {}, periodState);
  const minWidth = hasSevenDigitAmount(totals)
    ? MIN_WIDTH_FOR_SEVEN_DIGITS
    : MIN_WIDTH_FOR_TWO_COLUMNS;
  const hasTwoColumns = !useIsCompact(minWidth);

  return (
    <Card padded={false} {...linkProps} style={styles.card}>
      <GradientCard style={styles.banner}>
        <View style={styles.production}>
          <Text variant="label" color="onSky">
            {t('totals.production')}
          </Text>
          <TotalValue wh={totals.energy?.productionWh} size="hero" color="onSky" />
        </View>
        {hasTwoColumns ? (
          <SolarPanelIcon aria-hidden size={44} weight="duotone" color={colors.onSky} />
        ) : null}
        <View role="img" aria-label={t('totals.openCharts')}>
          <CaretRightIcon aria-hidden size={16} weight="bold" color={colors.onSky} />
        </View>
      </GradientCard>
      <View style={styles.grid}>
        {getEnergyTotals(totals).map((total, index) => (
          <TotalCell
            key={total.name}
            total={total}
            style={hasTwoColumns && (index % 2 === 0 ? styles.leftCell : styles.rightCell)}
          />
        ))}
      </View>
      {totals.energy ? null : (
        <Text variant="small" color="textSecondary" style={styles.footnote}>
          {t('totals.noReadings')}
        </Text>
      )}
      <TotalsFootnote totals={totals} style={styles.footnote} />
    </Card>
  );
});

function TotalCell({ total: { name, seriesKey, wh, allocationState }, style }) {
  return (
    <View style={[styles.cell, style]}>
      <TotalLabel name={name} seriesKey={seriesKey} />
      <View style={styles.value}>
        <TotalValue wh={wh} allocationState={allocationState} size="small" style={styles.figure} />
        {allocationState === 'partial' ? <PartialMark /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
    borderRadius: 0,
  },
  production: { flex: 1, gap: 2 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
  },
  cell: { width: '100%', justifyContent: 'space-between', gap: 2, paddingRight: spacing.sm },
  // The left column has the longest label.
  leftCell: { width: '54%' },
  rightCell: { width: '46%' },
  // The height of a figure, so that a pending badge in its position does not resize the card.
  value: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 26 },
  figure: { flexShrink: 1 },
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
