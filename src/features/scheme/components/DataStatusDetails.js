import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { useNow } from '../../../shared/time';
import { Badge, Banner, Divider, ListRow, Stack, Text } from '../../../shared/ui';
import { getAllocationStatus } from '../allocationStatus';

const ALLOCATION_TONES = { none: 'neutral', late: 'warning', current: 'success' };

/** `onNavigate` is called before a rejection opens another screen. */
export function DataStatusDetails({ status, onNavigate }) {
  const { t } = useTranslation('scheme');
  const { formatInstant } = useFormat();
  const now = useNow();
  const { latestAllocationAt, rejectedCount, rejections } = status;
  const allocationStatus = getAllocationStatus(latestAllocationAt, now);
  const unlistedCount = rejections.reduce((rest, { count }) => rest - count, rejectedCount);

  return (
    <Stack gap={spacing.lg}>
      <Section title={t('status.allocation.title')} hint={t('status.allocation.hint')}>
        <Banner
          tone={ALLOCATION_TONES[allocationStatus]}
          message={t(`status.allocation.${allocationStatus}`, {
            time: formatInstant(latestAllocationAt, now),
          })}
        />
      </Section>
      <Section title={t('status.rejections.title')} hint={t('status.rejections.hint')}>
        {rejectedCount === 0 ? (
          <Banner tone="success" message={t('status.rejections.none')} />
        ) : (
          <View>
            {rejections.map((rejection) => (
              <Fragment key={`${rejection.code}:${rejection.meterId}`}>
                <Divider />
                <RejectionRow rejection={rejection} now={now} onNavigate={onNavigate} />
              </Fragment>
            ))}
          </View>
        )}
        {unlistedCount > 0 ? (
          <Text variant="caption" color="textSecondary">
            {t('status.rejections.unlisted', { count: unlistedCount })}
          </Text>
        ) : null}
      </Section>
    </Stack>
  );
}

function Section({ title, hint, children }) {
  return (
    <Stack gap={spacing.sm}>
      <View>
        <Text role="heading" aria-level={3} variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

function RejectionRow({ rejection, now, onNavigate }) {
  const { t } = useTranslation('scheme');
  const { formatAge } = useFormat();
  const navigation = useNavigation();
  const { meterId, homeId, homeLabel, code, count, lastAt } = rejection;

  function openHome() {
    onNavigate();
    if (homeId) {
      navigation.navigate('HomeDetail', { homeId });
    } else {
      navigation.navigate('ManageHomes');
    }
  }

  return (
    <ListRow
      showChevron
      title={meterId || t('status.rejections.noMeterId')}
      subtitle={[homeLabel, formatAge(lastAt, now)].filter(Boolean).join(' · ')}
      trailing={<Badge tone="warning" label={t('status.rejections.count', { count })} />}
      onPress={openHome}
    >
      <Text variant="caption">{t(`status.rejections.codes.${code}`)}</Text>
    </ListRow>
  );
}
