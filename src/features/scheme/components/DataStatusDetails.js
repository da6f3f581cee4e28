import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { useNow } from '../../../shared/time';
import { Banner, Divider, Stack, Text } from '../../../shared/ui';
import { useAllocationStatus } from '../useAllocationStatus';
import { RejectionRow } from './RejectionRow';

/** `onNavigate` is called before a rejection opens another screen. */
export function DataStatusDetails({ status, homes, onNavigate }) {
  const { t } = useTranslation('scheme');
  const now = useNow();
  const { latestAllocationAt, rejectedCount, rejections } = status;
  const allocation = useAllocationStatus(latestAllocationAt);
  const listedCount = rejections.reduce((sum, { count }) => sum + count, 0);
  const unlistedCount = rejectedCount - listedCount;

  return (
    <Stack gap={spacing.lg}>
      <Section title={t('status.allocation.title')} hint={t('status.allocation.hint')}>
        <Banner
          tone={allocation.tone}
          message={t(`status.allocation.${allocation.status}`, { date: allocation.date })}
        />
      </Section>
      <Section
        title={t('status.rejections.title')}
        hint={rejectedCount > 0 ? t('status.rejections.hint') : null}
      >
        {rejectedCount === 0 ? (
          <Banner tone="success" message={t('status.rejections.none')} />
        ) : (
          <View>
            {rejections.map((rejection) => (
              <Fragment key={`${rejection.code}:${rejection.meterId}`}>
                <Divider />
                <RejectionRow
                  rejection={rejection}
                  homes={homes}
                  now={now}
                  onNavigate={onNavigate}
                />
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
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </Stack>
  );
}
