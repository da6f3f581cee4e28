import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { SolarPanelIcon } from 'phosphor-react-native/src/icons/SolarPanel';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAllocationState } from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { spacing, useIsExtraWide, useIsWide, useTheme } from '../../../shared/theme';
import { Card, Figure, GradientCard, Row, Stack, Text } from '../../../shared/ui';
import { ReadView } from '../../connectivity/components/ReadView';
import { AllocationBadge } from '../../history/components/AllocationBadge';
import { HistoryCharts } from '../../history/components/HistoryCharts';
import { SeriesSwatch } from '../../history/components/SeriesSwatch';
import { getEnergyTotals } from '../energyTotals';
import { usePeriodLink } from '../hooks';
import { TotalsSkeleton } from './TotalsSkeleton';

// A pending badge is shorter than the figure that it replaces.
const FIGURE_HEIGHTS = { small: 26, large: 34 };
const MIN_WIDTH_FOR_TWO_COLUMNS = 300;
const MIN_WIDTH_FOR_SEVEN_DIGITS = 380;
const MIN_SEVEN_DIGIT_WH = 1e9;
// The left column has the longest name.
const COLUMN_WIDTHS = ['54%', '46%'];

/** Wide: a row of tiles above both charts. Phone: one card, which opens the charts. */
export function SchemeTotals({ read, periodState }) {
  const isWide = useIsWide();
  const hasCharts = isWide && (read.status === 'loading' || read.data !== undefined);

  return (
    <>
      <ReadView read={read} skeleton={<TotalsSkeleton />}>
        {({ totals }) =>
          isWide ? (
            <TotalsTiles totals={totals} />
          ) : (
            <TotalsCard totals={totals} periodState={periodState} />
          )
        }
      </ReadView>
      {hasCharts ? <HistoryCharts read={read} onDrillDown={periodState.drillDown} /> : null}
    </>
  );
}

const TotalsCard = memo(function TotalsCard({ totals, periodState }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const linkProps = usePeriodLink('SchemeCharts', {}, periodState);
  const { width, fontScale } = useWindowDimensions();
  const hasSevenDigits = Object.values(totals.energy ?? {}).some((wh) => wh >= MIN_SEVEN_DIGIT_WH);
  const minWidth = hasSevenDigits ? MIN_WIDTH_FOR_SEVEN_DIGITS : MIN_WIDTH_FOR_TWO_COLUMNS;
  const hasTwoColumns = width / fontScale >= minWidth;

  return (
    <Card padded={false} {...linkProps} style={styles.card}>
      <GradientCard style={styles.banner}>
        <Production totals={totals} size="hero" />
        {hasTwoColumns ? <SolarPanelIcon size={44} weight="duotone" color={colors.onSky} /> : null}
        <View role="img" aria-label={t('totals.openCharts')}>
          <CaretRightIcon size={16} weight="bold" color={colors.onSky} />
        </View>
      </GradientCard>
      <View style={styles.grid}>
        {getEnergyTotals(totals).map((total, index) => (
          <Amount
            key={total.name}
            total={total}
            size="small"
            style={[styles.gridCell, hasTwoColumns && { width: COLUMN_WIDTHS[index % 2] }]}
          />
        ))}
      </View>
      <TotalsFootnote totals={totals} />
    </Card>
  );
});

function TotalsFootnote({ totals }) {
  const { t } = useTranslation('history');
  const { formatNumber } = useFormat();
  const count = totals.missingIntervalCount;
  const isPartial = getAllocationState(totals) === 'partial';
  const notes = [
    isPartial && t('allocation.partial'),
    count > 0 && t('missingCount', { count, value: formatNumber(count) }),
  ].filter(Boolean);

  if (notes.length === 0) {
    return null;
  }
  return (
    <Row gap={spacing.xs} style={styles.footnote}>
      {isPartial ? <PartialMark aria-hidden /> : null}
      <Text variant="small" color="textSecondary" style={styles.fill}>
        {notes.join(' · ')}
      </Text>
    </Row>
  );
}

// The current period is usually partly pending, and a badge would resize the totals at each step.
function PartialMark(viewProps) {
  const { t } = useTranslation('history');
  const { colors } = useTheme();

  return (
    <View role="img" aria-label={t('allocation.partial')} {...viewProps}>
      <ClockIcon size={14} weight="bold" color={colors.link} />
    </View>
  );
}

const TotalsTiles = memo(function TotalsTiles({ totals }) {
  const isExtraWide = useIsExtraWide();
  const size = isExtraWide ? 'large' : 'small';
  const tileStyle = [styles.tile, !isExtraWide && styles.compactTile];

  return (
    <Row gap={spacing.md} align="stretch">
      <GradientCard style={tileStyle}>
        <Production totals={totals} size={size} />
      </GradientCard>
      {getEnergyTotals(totals).map((total) => (
        <Card key={total.name} style={tileStyle}>
          <Amount total={total} size={size} style={styles.fill} />
        </Card>
      ))}
    </Row>
  );
});

function Production({ totals: { energy }, size }) {
  const { t } = useTranslation('scheme');
  const { formatKWhValue } = useFormat();

  return (
    <Stack gap={2} style={[styles.amount, styles.fill]}>
      <Text variant="label" color="onSky">
        {t('totals.production')}
      </Text>
      <Figure
        value={formatKWhValue(energy?.productionWh)}
        unit={energy && 'kWh'}
        size={size}
        color="onSky"
      />
    </Stack>
  );
}

function Amount({ total: { name, seriesKey, wh, allocationState }, size, style }) {
  const { t } = useTranslation('scheme');
  const { formatKWhValue } = useFormat();

  return (
    <Stack gap={2} style={[styles.amount, style]}>
      <Row gap={6}>
        <SeriesSwatch seriesKey={seriesKey} />
        <Text
          variant={size === 'small' ? 'small' : 'caption'}
          color="textSecondary"
          style={styles.fill}
        >
          {t(`totals.${name}`)}
        </Text>
      </Row>
      <Row gap={6} style={{ minHeight: FIGURE_HEIGHTS[size] }}>
        {allocationState === 'pending' ? (
          <AllocationBadge state="pending" />
        ) : (
          <Figure
            value={formatKWhValue(wh)}
            unit={wh !== undefined && 'kWh'}
            size={size}
            style={styles.figure}
          />
        )}
        {allocationState === 'partial' ? <PartialMark /> : null}
      </Row>
    </Stack>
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
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
  },
  gridCell: { width: '100%', paddingRight: spacing.sm },
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  amount: { justifyContent: 'space-between' },
  figure: { flexShrink: 1 },
  tile: { flex: 1 },
  compactTile: { paddingHorizontal: spacing.md },
  fill: { flex: 1 },
});
