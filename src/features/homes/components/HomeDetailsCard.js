import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { SolarPanelIcon } from 'phosphor-react-native/src/icons/SolarPanel';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { useNow } from '../../../shared/time';
import { ListCard, ListRow } from '../../../shared/ui';
import { useHomeFormat } from '../homeSummary';

export function HomeDetailsCard({ home, style }) {
  const { t } = useTranslation('homes');
  const { formatAge } = useFormat();
  const { formatPeakPower, formatStorage } = useHomeFormat();
  const now = useNow();

  return (
    <ListCard style={style}>
      <ListRow icon={GaugeIcon} title={t('fields.meterId')} value={home.meterId} />
      <ListRow
        icon={UsersThreeIcon}
        title={t('fields.groupName')}
        value={home.groupName ?? t('noGroup')}
      />
      <ListRow
        icon={SolarPanelIcon}
        title={t('fields.peakKWp')}
        value={formatPeakPower(home.peakKWp)}
      />
      <ListRow icon={BatteryMediumIcon} title={t('fields.storage')} value={formatStorage(home)} />
      <ListRow
        icon={ClockIcon}
        title={t('fields.lastReadingAt')}
        value={home.lastReadingAt ? formatAge(home.lastReadingAt, now) : t('noReading')}
      />
    </ListCard>
  );
}
