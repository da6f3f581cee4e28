import { useIsExtraWide, useIsWide } from '../../../shared/theme';
import { Columns, Row } from '../../../shared/ui';
import { ExportButton } from '../../history/components/ExportButton';
import { HistoryReport } from '../../history/components/HistoryReport';
import { PeriodSelector } from '../../history/components/PeriodSelector';
import { HomeDetailsCard } from '../../homes/components/HomeDetailsCard';
import { TenantAccessCard } from '../../homes/components/TenantAccessCard';
import { FlagNotices } from './FlagNotices';

const CURRENT_FLAGS = ['no_data', 'missing_intervals', 'low_yield'];
// Shown below the period selector, which therefore stays still when the period changes.
const PERIOD_FLAGS = ['low_self_consumption'];

/** `schemeHome` is the home's row of GET /scheme/homes; undefined while it loads. */
export function HomeDetail({ home, schemeHome, historyRead, periodState }) {
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const selector = <PeriodSelector {...periodState} isInline={isWide} />;
  const exportButton = (
    <ExportButton
      source={{ scope: 'home', id: home.id }}
      period={periodState.period}
      isIconOnly={isWide && !isExtraWide}
    />
  );

  return (
    <>
      <FlagNotices home={schemeHome} flags={CURRENT_FLAGS} />
      <Columns>
        <TenantAccessCard home={home} />
        {isWide && <HomeDetailsCard home={home} />}
      </Columns>
      {isWide ? (
        <Row wrap justify="space-between">
          {selector}
          {exportButton}
        </Row>
      ) : (
        selector
      )}
      <FlagNotices home={schemeHome} flags={PERIOD_FLAGS} />
      <HistoryReport read={historyRead} audience="operator" onDrillDown={periodState.drillDown} />
      {!isWide && (
        <>
          {exportButton}
          <HomeDetailsCard home={home} />
        </>
      )}
    </>
  );
}
