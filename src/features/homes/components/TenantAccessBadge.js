import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../shared/ui';

const BADGE_PROPS = {
  none: { tone: 'neutral' },
  invited: { tone: 'info', icon: EnvelopeSimpleIcon },
  active: { tone: 'success', icon: CheckIcon },
};

export function TenantAccessBadge({ status }) {
  const { t } = useTranslation('homes');

  return <Badge label={t(`access.status.${status}`)} {...BADGE_PROPS[status]} />;
}
