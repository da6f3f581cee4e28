import { useTranslation } from 'react-i18next';

import { useFormat } from '../../shared/format';

export function useApplianceFormat() {
  const { t } = useTranslation('appliances');
  const { formatNumber } = useFormat();

  function formatWatts(powerW) {
    return `${formatNumber(powerW, 0)}\u00a0W`;
  }

  function formatCycle(cycleMin) {
    const hours = Math.floor(cycleMin / 60);
    const minutes = cycleMin % 60;

    if (hours === 0) return t('cycle.minutes', { minutes });
    if (minutes === 0) return t('cycle.hours', { hours });
    return t('cycle.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  /** "2,000 W · 1 h 30" */
  function formatSummary({ powerW, cycleMin }) {
    return `${formatWatts(powerW)} · ${formatCycle(cycleMin)}`;
  }

  return { formatWatts, formatSummary };
}
