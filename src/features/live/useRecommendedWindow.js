import { useTranslation } from 'react-i18next';

import { getRecommendedWindow, hasWindowPassed } from '../../entities/appliance';
import { formatMinuteOfDay } from '../../shared/format';
import { getParisMinuteOfDay } from '../../shared/time';

/** Returns the translated `{label, range}` of the appliance's recommended window, or null. */
export function useRecommendedWindow({ appliance, surplusProfileW, now }) {
  const { t } = useTranslation('live');
  const recommendedWindow = getRecommendedWindow(surplusProfileW, appliance);

  if (!recommendedWindow) {
    return null;
  }
  const { startMinute, endMinute } = recommendedWindow;
  const hasPassed = hasWindowPassed(recommendedWindow, getParisMinuteOfDay(now));
  return {
    label: t(hasPassed ? 'window.tomorrow' : 'window.today'),
    range: `${formatMinuteOfDay(startMinute)}\u00a0–\u00a0${formatMinuteOfDay(endMinute)}`,
  };
}
