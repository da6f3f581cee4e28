import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../shared/api/errors';
import { spacing } from '../../../shared/theme';
import { Button, Stack } from '../../../shared/ui';
import { IndicatorNotice } from './IndicatorNotice';

/** Explains why `read`, the read of the live snapshot, has no data. */
export function IndicatorError({ read, onRetry }) {
  const { t } = useTranslation('live');
  const notice =
    read.status === 'forbidden'
      ? {
          icon: LockKeyIcon,
          title: t('connectivity:forbidden.title'),
          message: t('connectivity:forbidden.message'),
        }
      : {
          icon: read.status === 'notCached' ? WifiSlashIcon : CloudWarningIcon,
          title: t('loadFailed'),
          message: getErrorMessage(read.error),
        };

  return (
    <Stack gap={spacing.lg}>
      <IndicatorNotice tone="warning" {...notice} />
      <Button icon={ArrowClockwiseIcon} label={t('ui:retry')} onPress={onRetry} />
    </Stack>
  );
}
