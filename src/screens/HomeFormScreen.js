import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ReadView } from '../features/connectivity/components/ReadView';
import { HomeForm } from '../features/homes/components/HomeForm';
import { HomeFormSkeleton } from '../features/homes/components/HomeFormSkeleton';
import { useHome } from '../features/homes/hooks';
import { Screen } from '../shared/ui';

export function HomeFormScreen({ navigation, route }) {
  const { t } = useTranslation('homes');
  const { homeId, rejectedMeterId } = route.params ?? {};
  const read = useHome(homeId);
  const goBack = () => navigation.goBack();

  if (homeId && !read.data) {
    return (
      <Screen title={t('form.editTitle')} width="narrow" onBack={goBack}>
        <ReadView read={read} skeleton={<HomeFormSkeleton />} />
      </Screen>
    );
  }
  return (
    <HomeForm
      key={homeId}
      home={homeId ? read.data : undefined}
      rejectedMeterId={rejectedMeterId}
      banner={<OfflineBanner reads={[read]} />}
      onBack={goBack}
    />
  );
}
