import { useTranslation } from 'react-i18next';

import { useFormat } from '../../shared/format';

export function useHomeFormat() {
  const { t } = useTranslation('homes');
  const { formatAge, formatNumber } = useFormat();

  const formatPeakPower = (peakKWp) => `${formatNumber(peakKWp, 3)}\u00a0${t('units.kWp')}`;

  const formatCapacity = (capacityKWh) => `${formatNumber(capacityKWh, 3)}\u00a0kWh`;

  const formatStorage = ({ hasStorage, batteryCapacityKWh }) =>
    batteryCapacityKWh ? formatCapacity(batteryCapacityKWh) : t(hasStorage ? 'yes' : 'no');

  const formatLastReading = ({ lastReadingAt }, now) =>
    lastReadingAt ? formatAge(lastReadingAt, now) : t('noReading');

  /** "North · 3.2 kWp · 5 kWh battery" */
  const formatSummary = ({ groupName, peakKWp, batteryCapacityKWh }) =>
    [
      groupName,
      peakKWp && formatPeakPower(peakKWp),
      batteryCapacityKWh && t('batterySummary', { capacity: formatCapacity(batteryCapacityKWh) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return { formatPeakPower, formatStorage, formatLastReading, formatSummary };
}
