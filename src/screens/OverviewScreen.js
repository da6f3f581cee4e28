import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { CreateGroupButton } from '../features/groups/components/CreateGroupButton';
import { GroupComparison } from '../features/groups/components/GroupComparison';
import { useGroups, useGroupTotals } from '../features/groups/hooks';
import { ExportButton } from '../features/history/components/ExportButton';
import { PeriodSelector } from '../features/history/components/PeriodSelector';
import { usePeriod } from '../features/history/hooks';
import { DataStatus } from '../features/scheme/components/DataStatus';
import { SchemeHomeList } from '../features/scheme/components/SchemeHomeList';
import { OverviewActions } from '../features/scheme/components/OverviewActions';
import { OVERVIEW_TABS, OverviewTabs } from '../features/scheme/components/OverviewTabs';
import { SchemeTotals } from '../features/scheme/components/SchemeTotals';
import { SetupGuide } from '../features/scheme/components/SetupGuide';
import {
  SCHEME_SOURCE,
  useRouteChoice,
  useScheme,
  useSchemeSummary,
} from '../features/scheme/hooks';
import { useIsExtraWide, useIsWide } from '../shared/theme';
import { Screen } from '../shared/ui';

export function OverviewScreen() {
  const periodState = usePeriod('month');
  const scheme = useScheme(periodState.period);

  return scheme.isEmpty ? (
    <EmptyOverview scheme={scheme} />
  ) : (
    <Overview scheme={scheme} periodState={periodState} />
  );
}

function Overview({ scheme, periodState }) {
  const { t } = useTranslation('scheme');
  const isWide = useIsWide();
  const isExtraWide = useIsExtraWide();
  const summary = useSchemeSummary(scheme.homesRead.data);
  const [tab, setTab] = useRouteChoice('tab', OVERVIEW_TABS);
  const showsGroups = tab === 'groups' && !scheme.hasFailed;
  const groupsRead = useGroupTotals(periodState.period, { skip: !showsGroups });
  const selector = <PeriodSelector {...periodState} isInline={isWide} />;
  const exportButton = (
    <ExportButton source={SCHEME_SOURCE} period={periodState.period} isIconOnly={!isExtraWide} />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={summary}
      actions={isWide ? selector : <OverviewActions />}
      width="full"
      scroll={false}
      padded={false}
    >
      <SchemeHomeList
        read={scheme.homesRead}
        periodState={periodState}
        action={!isWide && exportButton}
        substitute={showsGroups && <GroupComparison read={groupsRead} periodState={periodState} />}
        onRefresh={() => Promise.all([scheme.refresh(), groupsRead.refetch()])}
      >
        {!scheme.hasFailed && <OfflineBanner reads={[...scheme.reads, groupsRead]} />}
        {!isWide && selector}
        {!scheme.hasFailed && (
          <>
            <SchemeTotals read={scheme.historyRead} periodState={periodState} />
            <OverviewTabs tab={tab} onChange={setTab} scheme={scheme} wideAction={exportButton} />
          </>
        )}
      </SchemeHomeList>
    </Screen>
  );
}

function EmptyOverview({ scheme }) {
  const { t } = useTranslation('scheme');
  const isWide = useIsWide();
  const groups = useGroups().data;

  return (
    <Screen
      title={t('title')}
      subtitle={t('summary.empty')}
      actions={!isWide && <OverviewActions />}
      width="narrow"
      onRefresh={scheme.refresh}
    >
      <OfflineBanner reads={scheme.reads} />
      {scheme.statusRead.data?.rejectedCount > 0 && <DataStatus scheme={scheme} />}
      <SetupGuide
        groups={groups}
        groupAction={<CreateGroupButton variant={groups?.length ? 'secondary' : 'primary'} />}
      />
    </Screen>
  );
}
