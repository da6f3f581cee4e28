import { useTranslation } from 'react-i18next';

import { Badge } from '../../../shared/ui';
import { APPLIANCE_STATE_ICONS } from './applianceStates';

const TONE_BY_STATE = { good: 'success', marginal: 'warning', wait: 'neutral' };

/** Grey unless `isCurrent`, so that a past state never reads as the present one. */
export function ApplianceStateBadge({ state, isCurrent = true }) {
  const { t } = useTranslation('live');

  return (
    <Badge
      label={t(`state.${state}`)}
      icon={APPLIANCE_STATE_ICONS[state]}
      tone={isCurrent ? TONE_BY_STATE[state] : 'neutral'}
    />
  );
}
