import { useNavigation } from '@react-navigation/native';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/ui';

/** The phone layout's header buttons, which stand in for the sidebar. */
export function OverviewActions() {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();

  return (
    <>
      <IconButton
        icon={HouseLineIcon}
        label={t('ManageHomes')}
        onPress={() => navigation.navigate('ManageHomes')}
      />
      <IconButton
        icon={GearIcon}
        label={t('Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
