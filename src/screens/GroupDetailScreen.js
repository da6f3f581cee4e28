import { useTranslation } from 'react-i18next';

import { ReadView } from '../features/connectivity/components/ReadView';
import { GroupDetail } from '../features/groups/components/GroupDetail';
import { GroupMenu } from '../features/groups/components/GroupMenu';
import { useReturnToGroups } from '../features/groups/hooks';
import { useGroupDetail } from '../features/groups/useGroupDetail';
import { usePeriod } from '../features/history/usePeriod';
import { GroupDetailSkeleton } from '../features/scheme/components/DetailSkeleton';
import { usePageTitle } from '../shared/hooks/usePageTitle';
import { Screen } from '../shared/ui';

export function GroupDetailScreen({ navigation, route }) {
  const { t } = useTranslation('navigation');
  const returnToGroups = useReturnToGroups();
  const periodState = usePeriod('month');
  const detail = useGroupDetail(route.params.groupId, periodState.period);
  const group = detail.groupRead.data;
  usePageTitle(group?.name);

  if (!group) {
    return (
      <Screen title={t('GroupDetail')} width="full" onBack={() => navigation.goBack()}>
        <ReadView read={detail.groupRead} skeleton={<GroupDetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      title={group.name}
      subtitle={detail.summary}
      actions={<GroupMenu group={group} onDeleted={returnToGroups} />}
      width="full"
      scroll={false}
      padded={false}
      onBack={() => navigation.goBack()}
    >
      <GroupDetail group={group} detail={detail} periodState={periodState} />
    </Screen>
  );
}
