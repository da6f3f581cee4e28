import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../shared/ui';

const PROPS_BY_STATUS = {
  none: { tone: 'neutral' },
  invited: { tone: 'info', icon: EnvelopeSimpleIcon },
  expired: { tone: 'warning' },
  active: { tone: 'success', icon: CheckIcon },
};

/** `status` is a tenant access status, or `expired`. */
export function TenantAccessBadge({ status, ...badgeProps }) {
  const { t } = useTranslation('homes');

  return (
    <Badge label={t(`access.status.${status}`)} {...PROPS_BY_STATUS[status]} {...badgeProps} />
  );
}
