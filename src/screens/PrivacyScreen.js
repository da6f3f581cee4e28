import { useTranslation } from 'react-i18next';

import { PrivacyNotice } from '../features/settings/components/PrivacyNotice';
import { Screen } from '../shared/ui';

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('navigation');

  return (
    <Screen title={t('Privacy')} width="narrow" onBack={navigation.goBack}>
      <PrivacyNotice title={t('Privacy')} />
    </Screen>
  );
}
