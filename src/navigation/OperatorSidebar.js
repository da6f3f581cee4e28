import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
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

/** `route` is the current route, whose period passes to the section that opens. */
export function OperatorSidebar({ route, onNavigate }) {
  const { t } = useTranslation('ui');
  const { period, from, to } = route?.params ?? {};

  function openSection(name) {
    onNavigate(name, SECTIONS_WITH_PERIOD.includes(name) ? { period, from, to } : undefined);
  }

  return (
    <Sidebar
      items={[
        { key: 'Overview', label: t('sidebar.overview'), icon: SquaresFourIcon },
        { key: 'Groups', label: t('sidebar.groups'), icon: UsersThreeIcon },
        { key: 'ManageHomes', label: t('sidebar.manageHomes'), icon: HouseLineIcon },
      ]}
      footerItems={[{ key: 'Settings', label: t('sidebar.settings'), icon: GearIcon }]}
      activeKey={PARENT_ROUTES[route?.name] ?? route?.name}
      onSelect={openSection}
    />
  );
}
