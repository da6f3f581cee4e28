import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../../shared/ui';
import { MAX_APPLIANCE_COUNT } from '../validation';

export function AddApplianceButton({ applianceCount, onPress }) {
  const { t } = useTranslation('appliances');

  if (applianceCount >= MAX_APPLIANCE_COUNT) {
    return <Banner tone="info" message={t('limitReached', { max: MAX_APPLIANCE_COUNT })} />;
  }
  return <Button icon={PlusIcon} label={t('add')} onPress={onPress} />;
}
