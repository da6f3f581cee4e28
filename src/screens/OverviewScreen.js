import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { GroupComparison } from '../features/groups/components/GroupComparison';
import { ExportButton } from '../features/history/components/ExportButton';
import { PeriodSelector } from '../features/history/components/PeriodSelector';
import { usePeriod } from '../features/history/usePeriod';
import { DataStatus } from '../features/scheme/components/DataStatus';
import { OverviewActions } from '../features/scheme/components/OverviewActions';
import { OverviewTabs } from '../features/scheme/components/OverviewTabs';
import { SchemeHomeList } from '../features/scheme/components/SchemeHomeList';
import { SchemeTotals } from '../features/scheme/components/SchemeTotals';
import { SetupGuide } from '../features/scheme/components/SetupGuide';
import { StatusRow } from '../features/scheme/components/StatusRow';
import { SCHEME_SOURCE } from '../features/scheme/hooks';
import { useOverview } from '../features/scheme/useOverview';
import { useIsExtraWide, useIsWide } from '../shared/theme';
import { Screen } from '../shared/ui';

export function OverviewScreen() {
  const periodState = usePeriod('month');
  const overview = useOverview(periodState.period);

  return overview.isEmpty ? (
    <EmptyOverview overview={overview} />
  ) : (
    <Overview overview={overview} periodState={periodState} />
  );
}

function Overview({ overview, periodState }) {
  const { t } = useTranslation('scheme');
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const { homesRead, historyRead, groupsRead, hasFailed, showsGroups } = overview;
  const selector = <PeriodSelector {...periodState} isInline={isWide} />;
  const exportButton = (
    <ExportButton source={SCHEME_SOURCE} period={periodState.period} isIconOnly={!isExtraWide} />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={overview.summary}
      actions={isWide ? selector : <OverviewActions />}
      width="full"
      scroll={false}
      padded={false}
    >
      <SchemeHomeList
        read={homesRead}
        periodState={periodState}
        action={exportButton}
        substitute={showsGroups && <GroupComparison read={groupsRead} periodState={periodState} />}
        onRefresh={overview.refresh}
      >
        {!hasFailed && <OfflineBanner reads={overview.reads} />}
        {!isWide && selector}
        {!hasFailed && (
          <>
            <SchemeTotals read={historyRead} periodState={periodState} />
            <StatusRow overview={overview} wideAction={exportButton} />
            <OverviewTabs tab={overview.tab} onChange={overview.setTab} />
          </>
        )}
      </SchemeHomeList>
    </Screen>
  );
}

function EmptyOverview({ overview: { summary, statusRead, reads, refresh } }) {
  const { t } = useTranslation('scheme');
  const isWide = useIsWide();

  return (
    <Screen
      title={t('title')}
      subtitle={summary}
      actions={!isWide && <OverviewActions />}
      width="narrow"
      onRefresh={refresh}
    >
      <OfflineBanner reads={reads} />
      {statusRead.data?.rejectedCount > 0 && <DataStatus read={statusRead} />}
      <SetupGuide />
    </Screen>
  );
}
