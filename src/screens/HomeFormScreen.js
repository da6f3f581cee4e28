import { useTranslation } from 'react-i18next';

import { ReadView } from '../features/connectivity/components/ReadView';
import { HomeForm } from '../features/homes/components/HomeForm';
import { useHome } from '../features/homes/hooks';
import { ListSkeleton, Screen } from '../shared/ui';

export function HomeFormScreen({ navigation, route }) {
  const { t } = useTranslation('homes');
  const { homeId, rejectedMeterId } = route.params ?? {};
  const read = useHome(homeId);
  const goBack = () => navigation.goBack();

  if (homeId && !read.data) {
    return (
      <Screen title={t('form.editTitle')} width="narrow" onBack={goBack}>
        <ReadView read={read} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }
  return (
    <HomeForm
      key={homeId}
      home={homeId ? read.data : undefined}
      rejectedMeterId={rejectedMeterId}
      onBack={goBack}
    />
  );
}
