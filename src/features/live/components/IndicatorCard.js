import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DEFAULT_APPLIANCE } from '../../../entities/appliance';
import { radius, spacing } from '../../../shared/theme';
import { Card, Divider, Row, Skeleton, SkeletonGroup, Stack } from '../../../shared/ui';
import { IndicatorError } from './IndicatorError';
import { IndicatorFooter } from './IndicatorFooter';
import { IndicatorNotice } from './IndicatorNotice';
import { IndicatorState } from './IndicatorState';

/** The main indicator. Without `appliance`, it rates DEFAULT_APPLIANCE. */
export function IndicatorCard({
  live,
  appliance,
  isApplianceLoading,
  surplusProfileW,
  onOpenPicker,
  onRetry,
}) {
  const { t } = useTranslation('live');

  // Waiting for the appliance avoids showing the state of the default power first.
  if (live.read.status === 'loading' || isApplianceLoading) {
    return (
      <Card raised>
        <IndicatorSkeleton />
      </Card>
    );
  }
  if (!live.read.data) {
    return (
      <Card raised>
        <IndicatorError read={live.read} onRetry={onRetry} />
      </Card>
    );
  }
  return (
    <Card raised>
      <Stack>
        {live.snapshot ? (
          <IndicatorState live={live} powerW={(appliance ?? DEFAULT_APPLIANCE).powerW} />
        ) : (
          <IndicatorNotice
            icon={BroadcastIcon}
            title={t('noSnapshot.title')}
            message={t('noSnapshot.message')}
          />
        )}
        <Divider />
        <IndicatorFooter
          appliance={appliance}
          surplusProfileW={surplusProfileW}
          now={live.now}
          onOpenPicker={onOpenPicker}
        />
      </Stack>
    </Card>
  );
}

function IndicatorSkeleton() {
  return (
    <SkeletonGroup>
      <Stack gap={spacing.xl}>
        <Row gap={spacing.md}>
          <Skeleton width={68} height={68} radius={radius.pill} />
          <Stack gap={spacing.sm} style={styles.skeletonText}>
            <Skeleton width="45%" height={26} />
            <Skeleton width="90%" />
          </Stack>
        </Row>
        <Skeleton height={10} />
        <Row justify="space-between" style={styles.skeletonFooter}>
          <Skeleton width="50%" height={36} radius={radius.pill} />
          <Skeleton width="28%" height={30} />
        </Row>
      </Stack>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonText: { flex: 1 },
  skeletonFooter: { marginTop: 20 },
});
