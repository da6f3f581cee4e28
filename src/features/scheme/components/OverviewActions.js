import { useNavigation } from '@react-navigation/native';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/ui';

/** The phone layout's header buttons, which replace the sidebar. */
export const OverviewActions = memo(function OverviewActions() {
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
});
