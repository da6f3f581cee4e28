import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../features/auth/sessionHooks';
import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { HistoryReport } from '../features/history/components/HistoryReport';
import { PeriodSelector } from '../features/history/components/PeriodSelector';
import { TenancyNote } from '../features/history/components/TenancyNote';
import { useHistory } from '../features/history/useHistory';
import { usePeriod } from '../features/history/usePeriod';
import { useIsWide } from '../shared/theme';
import { EmptyState, Screen } from '../shared/ui';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation('history');
  const isWide = useIsWide();
  const home = useCurrentUser()?.home;
  const periodState = usePeriod('day');
  const read = useHistory(home ? { scope: 'home', id: home.id } : null, periodState.period);

  if (!home) {
    return (
      <Screen title={t('title')} onBack={() => navigation.goBack()}>
        <EmptyState
          icon={HouseLineIcon}
          title={t('live:notLinked.title')}
          message={t('live:notLinked.message')}
        />
      </Screen>
    );
  }

  const selector = <PeriodSelector {...periodState} minDate={home.historyFrom} isInline={isWide} />;

  return (
    <Screen
      title={t('title')}
      onBack={() => navigation.goBack()}
      actions={isWide && selector}
      onRefresh={read.refetch}
    >
      <OfflineBanner reads={[read]} />
      {!isWide && selector}
      <TenancyNote historyFrom={home.historyFrom} period={periodState.period} />
      <HistoryReport
        read={read}
        audience="tenant"
        hasStorage={home.hasStorage}
        onDrillDown={periodState.drillDown}
      />
    </Screen>
  );
}
