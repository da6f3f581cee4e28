import { memo } from 'react';

import { useIsWide } from '../../../shared/theme';
import { Columns } from '../../../shared/ui';
import { BatteryTotalsCard } from './BatteryTotalsCard';
import { ChartCard } from './ChartCard';
import { ReportSkeleton } from './HistorySkeleton';
import { HistoryView } from './HistoryView';
import { RateCard } from './RateCard';
import { RateLayout } from './RateLayout';
import { SelfConsumptionCard } from './SelfConsumptionCard';

const ReportCards = memo(function ReportCards({ history, audience, onDrillDown }) {
  const isWide = useIsWide();
  const { totals, hasStorage } = history;
  const isOperator = audience === 'operator';
  const batteryCard = hasStorage && <BatteryTotalsCard totals={totals} />;
  const isBatteryBesideRates = isWide && !isOperator;

  return (
    <>
      <RateLayout
        renderRate={(rateName, isRow) => (
          <RateCard key={rateName} rateName={rateName} totals={totals} isRow={isRow} />
        )}
        sideCard={isOperator ? <SelfConsumptionCard totals={totals} /> : isWide && batteryCard}
      />
      <Columns>
        <ChartCard history={history} chartName="consumption" onDrillDown={onDrillDown} />
        <ChartCard history={history} chartName="production" onDrillDown={onDrillDown} />
      </Columns>
      {!isBatteryBesideRates && batteryCard}
    </>
  );
});

/**
 * The rates, charts and totals of a read from useHistory, in every state.
 * `audience` 'operator' adds direct and indirect self-consumption. `hasStorage` shapes the skeleton.
 */
export function HistoryReport({ read, audience, hasStorage, onDrillDown }) {
  const isWide = useIsWide();
  const hasSideCard = audience === 'operator' || (isWide && hasStorage);

  return (
    <HistoryView
      read={read}
      audience={audience}
      skeleton={<ReportSkeleton hasSideCard={hasSideCard} />}
    >
      {(history) => <ReportCards history={history} audience={audience} onDrillDown={onDrillDown} />}
    </HistoryView>
  );
}
