import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../shared/format';
import { MIN_TARGET_SIZE, radius, spacing, useTheme } from '../../../shared/theme';
import { useNow } from '../../../shared/time';
import { Card, Sheet, Skeleton, SkeletonGroup, Text } from '../../../shared/ui';
import { ReadView } from '../../connectivity/components/ReadView';
import { ALLOCATION_TONES, getAllocationStatus } from '../allocationStatus';
import { DataStatusDetails } from './DataStatusDetails';

const ICON_BY_TONE = { warning: WarningIcon, neutral: ClockIcon, success: CheckCircleIcon };

function useStatusSummary(status) {
  const { t } = useTranslation('scheme');
  const { formatInstantDate } = useFormat();
  const now = useNow();

  if (!status) {
    return { tone: 'neutral', message: t('status.unavailable') };
  }
  const { latestAllocationAt, rejectedCount } = status;
  const allocationStatus = getAllocationStatus(latestAllocationAt, now);
  const date = latestAllocationAt && formatInstantDate(latestAllocationAt, now);
  const allocationMessage = t(`status.summary.${allocationStatus}`, { date });

  if (rejectedCount > 0) {
    const rejectedMessage = t('status.summary.rejected', { count: rejectedCount });
    return { tone: 'warning', message: `${rejectedMessage} · ${allocationMessage}` };
  }
  return { tone: ALLOCATION_TONES[allocationStatus], message: allocationMessage };
}

/** A one-line summary of the data status of `scheme`, which opens the details. */
export function DataStatus({ scheme: { statusRead: read, homesRead }, style }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { tone, message } = useStatusSummary(read.data);
  const { background, text, accent } = colors.tones[tone];
  const isWarning = tone === 'warning';
  const Icon = ICON_BY_TONE[tone];
  const close = () => setIsOpen(false);
  const skeleton = (
    <SkeletonGroup style={style}>
      <Skeleton height={MIN_TARGET_SIZE} radius={radius.button} />
    </SkeletonGroup>
  );

  return (
    <>
      {read.status === 'loading' ? (
        skeleton
      ) : (
        <Card
          padded={false}
          aria-label={t('status.label', { message })}
          onPress={() => setIsOpen(true)}
          style={[
            styles.summary,
            isWarning && { backgroundColor: background, borderColor: background },
            style,
          ]}
        >
          <Icon size={18} weight="bold" color={isWarning ? text : accent} style={styles.icon} />
          <Text
            variant="caption"
            weight="medium"
            color={isWarning ? text : 'text'}
            style={styles.message}
          >
            {message}
          </Text>
          <CaretRightIcon
            size={14}
            weight="bold"
            color={isWarning ? text : colors.textSecondary}
            style={styles.icon}
          />
        </Card>
      )}
      <Sheet visible={isOpen} title={t('status.title')} onClose={close}>
        <ReadView read={read} skeleton={skeleton}>
          {(status) => (
            <DataStatusDetails status={status} homes={homesRead.data ?? []} onNavigate={close} />
          )}
        </ReadView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  icon: { flexShrink: 0 },
  message: { flexGrow: 1, flexShrink: 1 },
});
