import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { Banner } from '../../../shared/ui';

/** Tells a tenant where their history starts, when `period` reaches back to that day. */
export function TenancyNote({ historyFrom, period }) {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();

  if (!historyFrom || period.from > historyFrom) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={KeyIcon}
      message={t('tenancyStart', { date: formatDate(historyFrom) })}
    />
  );
}
