import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../shared/ui';

/** Marks an amount that awaits its allocation. `state` comes from getAllocationState. */
export function AllocationBadge({ state }) {
  const { t } = useTranslation('history');

  if (state === 'complete') {
    return null;
  }
  return <Badge label={t(`allocation.${state}`)} tone="info" icon={ClockIcon} />;
}
