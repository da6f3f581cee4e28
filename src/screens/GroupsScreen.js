import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { GroupComparison } from '../features/groups/components/GroupComparison';
import { useGroupTotals } from '../features/groups/hooks';
import { PeriodSelector } from '../features/history/components/PeriodSelector';
import { usePeriod } from '../features/history/usePeriod';
import { useIsWide } from '../shared/theme';
import { Screen } from '../shared/ui';

export function GroupsScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const isWide = useIsWide();
  const periodState = usePeriod('month');
  const read = useGroupTotals(periodState.period);
  const selector = read.data?.length !== 0 && <PeriodSelector {...periodState} isInline={isWide} />;

  return (
    <Screen
      title={t('title')}
      subtitle={read.data && t('groupCount', { count: read.data.length })}
      actions={isWide && selector}
      width="full"
      onBack={isWide ? undefined : () => navigation.goBack()}
      onRefresh={read.refetch}
    >
      <OfflineBanner reads={[read]} />
      {!isWide && selector}
      <GroupComparison read={read} periodState={periodState} />
    </Screen>
  );
}
