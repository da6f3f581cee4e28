import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { Columns } from '../../../shared/ui';
import { BatteryTotalsCard } from './BatteryTotalsCard';
import { ChartCard } from './ChartCard';
import { HistoryView } from './HistoryView';
import { RateCard } from './RateCard';
import { SelfConsumptionCard } from './SelfConsumptionCard';

// Below this width, at the default font size, two rate cards no longer fit side by side.
const MIN_WIDTH_FOR_RATE_PAIR = 360;

const ReportCards = memo(function ReportCards({ history, audience, onDrillDown }) {
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const { totals, hasStorage } = history;
  const isOperator = audience === 'operator';
  const isBatteryBesideRates = hasStorage && isWide && !isOperator;
  const areRatesRows = isWide || width / fontScale < MIN_WIDTH_FOR_RATE_PAIR;

  const rateCards = ['selfConsumption', 'selfSufficiency'].map((rateName) => (
    <RateCard key={rateName} rateName={rateName} totals={totals} isRow={areRatesRows} />
  ));
  const rateGroup = (
    <View style={[styles.rates, !areRatesRows && styles.ratePair]}>{rateCards}</View>
  );

  return (
    <>
      <Columns>
        {isWide && !isOperator && !hasStorage ? rateCards : rateGroup}
        {isOperator && <SelfConsumptionCard totals={totals} />}
        {isBatteryBesideRates && <BatteryTotalsCard totals={totals} />}
      </Columns>
      <Columns>
        <ChartCard history={history} chartName="consumption" onDrillDown={onDrillDown} />
        <ChartCard history={history} chartName="production" onDrillDown={onDrillDown} />
      </Columns>
      {hasStorage && !isBatteryBesideRates && <BatteryTotalsCard totals={totals} />}
    </>
  );
});

/**
 * The rates, charts and totals of a read from useHistory, in every state.
 * `audience` 'operator' adds direct and indirect self-consumption.
 */
export function HistoryReport({ read, audience, onDrillDown }) {
  return (
    <HistoryView read={read} audience={audience} hasRates>
      {(history) => <ReportCards history={history} audience={audience} onDrillDown={onDrillDown} />}
    </HistoryView>
  );
}

const styles = StyleSheet.create({
  rates: { flexGrow: 1, gap: spacing.md },
  ratePair: { flexDirection: 'row' },
});
