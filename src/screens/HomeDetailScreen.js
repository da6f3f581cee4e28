import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ReadView } from '../features/connectivity/components/ReadView';
import { usePeriod } from '../features/history/usePeriod';
import { HomeDetailSkeleton } from '../features/scheme/components/DetailSkeleton';
import { HomeDetail } from '../features/scheme/components/HomeDetail';
import { useHomeDetail } from '../features/scheme/hooks';
import { useHomeSubtitle } from '../features/scheme/useHomeSubtitle';
import { usePageTitle } from '../shared/hooks/usePageTitle';
import { IconButton, Screen } from '../shared/ui';

export function HomeDetailScreen({ navigation, route }) {
  const { t } = useTranslation(['scheme', 'navigation']);
  const { homeId } = route.params;
  const periodState = usePeriod('month');
  const { homeRead, historyRead, schemeHome, refresh } = useHomeDetail(homeId, periodState.period);
  const home = homeRead.data;
  const subtitle = useHomeSubtitle(home);
  usePageTitle(home?.label);

  const editButton = (
    <IconButton
      icon={PencilSimpleIcon}
      label={t('home.edit')}
      onPress={() => navigation.navigate('HomeForm', { homeId })}
    />
  );

  return (
    <Screen
      title={home?.label ?? t('navigation:HomeDetail')}
      subtitle={subtitle}
      actions={home && editButton}
      width="full"
      onBack={() => navigation.goBack()}
      onRefresh={refresh}
    >
      <OfflineBanner reads={[homeRead, historyRead]} />
      <ReadView read={homeRead} skeleton={<HomeDetailSkeleton />}>
        {() => (
          <HomeDetail
            home={home}
            schemeHome={schemeHome}
            historyRead={historyRead}
            periodState={periodState}
          />
        )}
      </ReadView>
    </Screen>
  );
}
