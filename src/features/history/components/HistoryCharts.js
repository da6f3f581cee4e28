import { Columns } from '../../../shared/ui';
import { ChartCard } from './ChartCard';
import { ChartsSkeleton } from './HistorySkeleton';
import { HistoryView } from './HistoryView';

/**
 * Both charts alone, each with its rate in the header, for a screen that has its own totals
 * and footnote.
 */
export function HistoryCharts({ read, onDrillDown }) {
  return (
    <HistoryView read={read} audience="operator" skeleton={<ChartsSkeleton isSummary />}>
      {(history) => (
        <Columns>
          <ChartCard
            history={history}
            chartName="consumption"
            isSummary
            onDrillDown={onDrillDown}
          />
          <ChartCard history={history} chartName="production" isSummary onDrillDown={onDrillDown} />
        </Columns>
      )}
    </HistoryView>
  );
}
