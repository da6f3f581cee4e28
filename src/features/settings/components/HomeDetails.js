import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { SolarPanelIcon } from 'phosphor-react-native/src/icons/SolarPanel';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { ListCard, ListRow, SectionHeader } from '../../../shared/ui';

export function HomeDetails({ home }) {
  const { t } = useTranslation('settings', { keyPrefix: 'home' });
  const { formatNumber } = useFormat();

  function describeStorage() {
    if (!home.hasStorage) {
      return t('withoutStorage');
    }
    return home.batteryCapacityKWh
      ? t('withCapacity', { capacity: formatNumber(home.batteryCapacityKWh) })
      : t('withStorage');
  }

  return (
    <>
      <SectionHeader title={t('title')} />
      <ListCard>
        <ListRow icon={HouseIcon} title={t('label')} value={home.label} />
        <ListRow icon={UsersThreeIcon} title={t('group')} value={home.groupName ?? t('noGroup')} />
        <ListRow
          icon={SolarPanelIcon}
          title={t('peakPower')}
          value={t('peakPowerValue', { power: formatNumber(home.peakKWp) })}
        />
        <ListRow icon={BatteryMediumIcon} title={t('storage')} value={describeStorage()} />
      </ListCard>
    </>
  );
}
