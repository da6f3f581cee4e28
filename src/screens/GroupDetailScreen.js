import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ReadView } from '../features/connectivity/components/ReadView';
import { GroupMenu } from '../features/groups/components/GroupMenu';
import { GroupFilters, GroupReport, NoGroupHomes } from '../features/groups/components/GroupReport';
import { useGroupDetail, useGroupSummary, useReturnToGroups } from '../features/groups/hooks';
import { usePeriod } from '../features/history/hooks';
import { DetailSkeleton } from '../features/scheme/components/DetailSkeleton';
import { SchemeHomeList } from '../features/scheme/components/SchemeHomeList';
import { STORAGE_FILTERS } from '../features/scheme/homeFilters';
import { usePageTitle, useRouteChoice } from '../features/scheme/hooks';
import { Screen } from '../shared/ui';

export function GroupDetailScreen({ navigation, route }) {
  const { t } = useTranslation('navigation');
  const returnToGroups = useReturnToGroups();
  const periodState = usePeriod('month');
  const [storage, setStorage] = useRouteChoice('storage', STORAGE_FILTERS);
  const { groupRead, historyRead, homesRead, reads, refresh } = useGroupDetail(
    route.params.groupId,
    storage,
    periodState.period,
  );
  const group = groupRead.data;
  const summary = useGroupSummary(group, storage, homesRead.data);
  usePageTitle(group?.name);

  if (!group) {
    return (
      <Screen title={t('GroupDetail')} width="full" onBack={() => navigation.goBack()}>
        <ReadView read={groupRead} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const hasNoHomes = homesRead.data?.length === 0;
  const isGroupEmpty = hasNoHomes && group.homeCount === 0 && storage === 'all';
  return (
    <Screen
      title={group.name}
      subtitle={summary}
      actions={<GroupMenu group={group} onDeleted={returnToGroups} />}
      width="full"
      scroll={false}
      padded={false}
      onBack={() => navigation.goBack()}
    >
      <SchemeHomeList
        read={homesRead}
        periodState={periodState}
        substitute={hasNoHomes && <NoGroupHomes group={group} storage={storage} />}
        onRefresh={refresh}
      >
        <OfflineBanner reads={reads} />
        {!isGroupEmpty && (
          <GroupFilters storage={storage} onStorageChange={setStorage} periodState={periodState} />
        )}
        {!hasNoHomes && (
          <GroupReport
            group={group}
            historyRead={historyRead}
            onDrillDown={periodState.drillDown}
          />
        )}
      </SchemeHomeList>
    </Screen>
  );
}
