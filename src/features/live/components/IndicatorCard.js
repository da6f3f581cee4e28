import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DEFAULT_APPLIANCE } from '../../../entities/appliance';
import { getErrorMessage } from '../../../shared/api/errors';
import { radius, spacing } from '../../../shared/theme';
import {
  Button,
  Card,
  Divider,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '../../../shared/ui';
import { usePreferences } from '../../preferences/hooks';
import { useRecommendedWindow } from '../hooks';
import { AppliancePicker } from './AppliancePicker';
import { IndicatorNotice } from './IndicatorNotice';
import { IndicatorVerdict } from './IndicatorVerdict';

const MIN_WIDTH_FOR_TRAILING_WINDOW = 360;

export function IndicatorCard({ live, appliancesRead, onOpenAppliances }) {
  // Waiting for the appliances avoids showing the verdict for the default power first.
  if (live.read.status === 'loading' || appliancesRead.status === 'loading') {
    return (
      <Card raised>
        <IndicatorSkeleton />
      </Card>
    );
  }
  return (
    <Card raised>
      {live.read.data ? (
        <Indicator
          live={live}
          appliances={appliancesRead.data ?? []}
          onOpenAppliances={onOpenAppliances}
        />
      ) : (
        <IndicatorError read={live.read} />
      )}
    </Card>
  );
}

function Indicator({ live, appliances, onOpenAppliances }) {
  const { t } = useTranslation('live');
  const { applianceId, setPreferences } = usePreferences();
  const appliance = appliances.find(({ id }) => id === applianceId) ?? appliances[0];
  const recommendedWindow = useRecommendedWindow(appliance);
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_WIDTH_FOR_TRAILING_WINDOW;

  return (
    <Stack>
      {live.snapshot ? (
        <IndicatorVerdict live={live} powerW={(appliance ?? DEFAULT_APPLIANCE).powerW} />
      ) : (
        <IndicatorNotice
          icon={BroadcastIcon}
          title={t('noSnapshot.title')}
          message={t('noSnapshot.message')}
        />
      )}
      <Divider />
      <Row wrap={isCompact} justify="space-between">
        <AppliancePicker
          appliances={appliances}
          selectedAppliance={appliance}
          onSelect={(id) => setPreferences({ applianceId: id })}
          onOpenAppliances={onOpenAppliances}
        />
        {recommendedWindow && (
          <View accessible style={isCompact ? styles.windowLine : styles.window}>
            <Text variant="small" color="textSecondary" align="right">
              {recommendedWindow.label}
            </Text>
            <Text weight="bold" align="right">
              {recommendedWindow.range}
            </Text>
          </View>
        )}
      </Row>
    </Stack>
  );
}

function IndicatorError({ read }) {
  const { t } = useTranslation('live');
  const title = read.status === 'forbidden' ? t('connectivity:forbidden.title') : t('loadFailed');

  return (
    <Stack gap={spacing.lg}>
      <IndicatorNotice
        icon={CloudWarningIcon}
        tone="warning"
        title={title}
        message={getErrorMessage(read.error)}
      />
      <Button icon={ArrowClockwiseIcon} label={t('ui:retry')} onPress={read.refetch} />
    </Stack>
  );
}

function IndicatorSkeleton() {
  return (
    <SkeletonGroup>
      <Stack gap={spacing.xl}>
        <Row gap={spacing.md}>
          <Skeleton width={68} height={68} radius={radius.pill} />
          <Stack gap={spacing.sm} style={styles.words}>
            <Skeleton width="45%" height={26} />
            <Skeleton width="90%" height={14} />
          </Stack>
        </Row>
        <Skeleton width="100%" height={10} />
        <Row justify="space-between" style={styles.skeletonFooter}>
          <Skeleton width="50%" height={36} radius={radius.pill} />
          <Skeleton width="28%" height={30} />
        </Row>
      </Stack>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  window: { maxWidth: '55%' },
  windowLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  skeletonFooter: { marginTop: 20 },
});
