import { Columns } from '../../../shared/ui';
import { ChartCard } from './ChartCard';
import { ChartsSkeleton } from './HistorySkeleton';
import { HistoryView } from './HistoryView';

/** Both charts alone, each with its rate in the header, for a screen that has its own totals. */
export function HistoryCharts({ read, onDrillDown }) {
  return (
    <HistoryView read={read} audience="operator" skeleton={<ChartsSkeleton />}>
      {(history) => (
        <Columns>
          <ChartCard
            history={history}
            chartName="consumption"
            showsRate
            onDrillDown={onDrillDown}
          />
          <ChartCard history={history} chartName="production" showsRate onDrillDown={onDrillDown} />
        </Columns>
      )}
    </HistoryView>
  );
}
