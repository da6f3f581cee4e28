import { useIsWide } from '../../../shared/theme';
import { ReadView } from '../../connectivity/components/ReadView';
import { HistoryCharts } from '../../history/components/HistoryCharts';
import { TotalsCard } from './TotalsCard';
import { TotalsSkeleton } from './TotalsSkeleton';
import { TotalsTiles } from './TotalsTiles';

/** Wide: a row of tiles above both charts. Phone: one card, which opens the charts. */
export function SchemeTotals({ read, periodState }) {
  const isWide = useIsWide();
  // After a failure, the charts would repeat the error that replaces the tiles.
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
