import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../shared/format';
import { useNow } from '../../../shared/time';
import { Banner } from '../../../shared/ui';

/** Gives the time of the oldest cached data among `reads`; renders nothing when all are current. */
export function OfflineBanner({ reads }) {
  const { t } = useTranslation('connectivity');
  const format = useFormat();
  const now = useNow();
  const offlineReads = reads.filter((read) => read.status === 'offline');

  if (offlineReads.length === 0) return null;

  const updatedAt = Math.min(...offlineReads.map((read) => read.updatedAt));
  const message = t('offlineBanner', { time: format.formatInstant(updatedAt, now) });
  return <Banner icon={WifiSlashIcon} message={message} />;
}
