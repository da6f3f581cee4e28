import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/ui';

export function StaleBanner({ snapshot, now }) {
  const { t } = useTranslation('live');
  const { unit, count } = getAge(now - Date.parse(snapshot.at));

  return (
    <Banner tone="warning" icon={ClockCountdownIcon} message={t(`stale.${unit}`, { count })} />
  );
}

// Each unit starts at a count of two, so the message is always plural.
function getAge(ageMs) {
  const minuteCount = Math.floor(ageMs / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 2) {
    return { unit: 'minutes', count: minuteCount };
  }
  if (hourCount < 48) {
    return { unit: 'hours', count: hourCount };
  }
  return { unit: 'days', count: Math.floor(hourCount / 24) };
}
