import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { countLocalDays, getParisDate, useToday } from '../../../shared/time';
import { Text } from '../../../shared/ui';

/** Who has access and to which readings. `status` is that of `access`, or `expired`. */
export function TenantAccessSummary({ access, status }) {
  const { t } = useTranslation('homes');
  const { formatDate } = useFormat();
  const today = useToday();

  if (status === 'none') {
    return <Text color="textSecondary">{t('access.none')}</Text>;
  }

  function describeInvitation() {
    const date = formatDate(getParisDate(access.invitedAt), 'dayMonth');
    const remainingDayCount = countLocalDays(today, getParisDate(access.expiresAt)) - 1;
    return remainingDayCount > 0
      ? t('access.sent', { date, count: remainingDayCount })
      : t('access.sentLastDay', { date });
  }

  function describeHistory() {
    return access.historyFrom
      ? t('access.historyFrom', { date: formatDate(access.historyFrom) })
      : t('access.fullHistory');
  }

  return (
    <View>
      <Text selectable>{access.email}</Text>
      {status === 'invited' ? <Caption>{describeInvitation()}</Caption> : null}
      <Caption>{status === 'expired' ? t('access.expired') : describeHistory()}</Caption>
    </View>
  );
}

function Caption({ children }) {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}
