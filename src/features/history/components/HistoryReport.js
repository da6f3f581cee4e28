import { memo } from 'react';

import { useIsExtraWide, useIsWide } from '../../../shared/theme';
import { Columns } from '../../../shared/ui';
import { BatteryTotalsCard } from './BatteryTotalsCard';
import { ChartCard } from './ChartCard';
import { HistoryFootnote } from './HistoryFootnote';
import { ReportSkeleton } from './HistorySkeleton';
import { HistoryView } from './HistoryView';
import { RateCard } from './RateCard';
import { RateLayout } from './RateLayout';
import { SelfConsumptionCard } from './SelfConsumptionCard';

const ReportCards = memo(function ReportCards({ history, audience, onDrillDown }) {
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const isOperator = audience === 'operator';
  const isBatteryBesideRates = isOperator ? isExtraWide : isWide;
  const { totals, hasStorage } = history;
  const batteryCard = hasStorage && <BatteryTotalsCard totals={totals} />;

  return (
    <>
      <RateLayout
        renderRate={(rateName, isRow) => (
          <RateCard rateName={rateName} totals={totals} isRow={isRow} />
        )}
      >
        {isOperator && <SelfConsumptionCard totals={totals} />}
        {isBatteryBesideRates && batteryCard}
      </RateLayout>
      <Columns>
        <ChartCard history={history} chartName="consumption" onDrillDown={onDrillDown} />
        <ChartCard history={history} chartName="production" onDrillDown={onDrillDown} />
      </Columns>
      {!isBatteryBesideRates && batteryCard}
      <HistoryFootnote totals={totals} />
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
