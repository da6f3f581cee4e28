import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Columns, Row } from '../../../shared/ui';
import { BatteryTotalsCard } from './BatteryTotalsCard';
import { ChartCard } from './ChartCard';
import { HistoryView } from './HistoryView';
import { RateCard } from './RateCard';
import { SelfConsumptionCard } from './SelfConsumptionCard';

const ReportCards = memo(function ReportCards({ history, audience, onDrillDown }) {
  const { totals, hasStorage } = history;

  return (
    <>
      <Columns>
        <Row gap={spacing.md} align="stretch" style={styles.rates}>
          <RateCard rateName="selfConsumption" totals={totals} />
          <RateCard rateName="selfSufficiency" totals={totals} />
        </Row>
        {audience === 'operator' && <SelfConsumptionCard totals={totals} />}
      </Columns>
      <Columns>
        <ChartCard history={history} chartName="consumption" onDrillDown={onDrillDown} />
        <ChartCard history={history} chartName="production" onDrillDown={onDrillDown} />
      </Columns>
      {hasStorage && <BatteryTotalsCard totals={totals} />}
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
  rates: { flexGrow: 1 },
});
