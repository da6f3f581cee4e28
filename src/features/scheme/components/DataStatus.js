import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, useTheme } from '../../../shared/theme';
import { Card, Sheet, Skeleton, SkeletonGroup, Text } from '../../../shared/ui';
import { ReadView } from '../../connectivity/components/ReadView';
import { useAllocationStatus } from '../useAllocationStatus';
import { DataStatusDetails } from './DataStatusDetails';

const ICON_BY_TONE = { warning: WarningIcon, neutral: ClockIcon, success: CheckCircleIcon };

/** A summary of `read` (GET /scheme/status), which opens the details in a sheet. */
export function DataStatus({ read, homes = [], style }) {
  const { t } = useTranslation('scheme');
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      {read.status === 'loading' ? (
        <StatusSkeleton style={style} />
      ) : (
        <StatusButton status={read.data} onPress={openSheet} style={style} />
      )}
      <Sheet visible={isOpen} title={t('status.title')} onClose={closeSheet}>
        <ReadView read={read} skeleton={<StatusSkeleton />}>
          {(status) => <DataStatusDetails status={status} homes={homes} onNavigate={closeSheet} />}
        </ReadView>
      </Sheet>
    </>
  );
}

/** Returns one line for each fault of `status`; without a fault, the allocation's line. */
function useStatusSummary(status) {
  const { t } = useTranslation('scheme');
  const allocation = useAllocationStatus(status?.latestAllocationAt ?? null);

  if (!status) {
    return { tone: 'neutral', lines: [t('status.unavailable')] };
  }
  const { rejectedCount } = status;
  const allocationLine = t(`status.summary.${allocation.status}`, { date: allocation.date });

  if (rejectedCount === 0) {
    return { tone: allocation.tone, lines: [allocationLine] };
  }
  const rejectionLine = t('status.summary.rejected', { count: rejectedCount });
  return {
    tone: 'warning',
    lines: allocation.status === 'late' ? [rejectionLine, allocationLine] : [rejectionLine],
  };
}

const StatusButton = memo(function StatusButton({ status, onPress, style }) {
  const { t } = useTranslation('scheme');
  const { colors } = useTheme();
  const { tone, lines } = useStatusSummary(status);
  const { background, text, accent } = colors.tones[tone];
  const isWarning = tone === 'warning';
  const Icon = ICON_BY_TONE[tone];

  return (
    <Card
      padded={false}
      aria-label={t('status.label', { message: lines.join(', ') })}
      onPress={onPress}
      style={[
        styles.button,
        isWarning && { backgroundColor: background, borderColor: background },
        style,
      ]}
    >
      <Icon
        aria-hidden
        size={18}
        weight="bold"
        color={isWarning ? text : accent}
        style={styles.icon}
      />
      <Text
        variant="caption"
        weight="medium"
        color={isWarning ? text : 'text'}
        style={styles.message}
      >
        {lines.join('\n')}
      </Text>
      <CaretRightIcon
        aria-hidden
        size={14}
        weight="bold"
        color={isWarning ? text : colors.textSecondary}
        style={styles.icon}
      />
    </Card>
  );
});

function StatusSkeleton({ style }) {
  return (
    <SkeletonGroup style={style}>
      <Skeleton height={MIN_TARGET_SIZE} radius={radius.button} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  icon: { flexShrink: 0 },
  message: { flexGrow: 1, flexShrink: 1 },
});
