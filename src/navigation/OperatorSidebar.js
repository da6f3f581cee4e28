import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Sidebar } from '../shared/ui';

const PARENT_ROUTES = {
  SchemeCharts: 'Overview',
  HomeDetail: 'Overview',
  GroupDetail: 'Groups',
  HomeForm: 'ManageHomes',
  PasteHomes: 'ManageHomes',
  Privacy: 'Settings',
};

const SECTIONS_WITH_PERIOD = ['Overview', 'Groups'];

/** Takes the route's name alone, so that a period change does not re-render it. */
export const OperatorSidebar = memo(function OperatorSidebar({ routeName, navigationRef }) {
  const { t } = useTranslation('ui');

  function openSection(name) {
    const { period, from, to } = navigationRef.getCurrentRoute().params ?? {};
    navigationRef.navigate(
      name,
      SECTIONS_WITH_PERIOD.includes(name) ? { period, from, to } : undefined,
    );
  }

  return (
    <Sidebar
      items={[
        { key: 'Overview', label: t('sidebar.overview'), icon: SquaresFourIcon },
        { key: 'Groups', label: t('sidebar.groups'), icon: UsersThreeIcon },
        { key: 'ManageHomes', label: t('sidebar.manageHomes'), icon: HouseLineIcon },
      ]}
      footerItems={[{ key: 'Settings', label: t('sidebar.settings'), icon: GearIcon }]}
      activeKey={PARENT_ROUTES[routeName] ?? routeName}
      onSelect={openSection}
    />
  );
});
