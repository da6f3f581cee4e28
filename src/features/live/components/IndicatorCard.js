import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_APPLIANCE } from '../../../entities/appliance';
import { radius, spacing } from '../../../shared/theme';
import {
  Card,
  Divider,
  IconTile,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '../../../shared/ui';
import { ReadView } from '../../connectivity/components/ReadView';
import { usePreferences } from '../../preferences/hooks';
import { useRecommendedWindow } from '../hooks';
import { AppliancePicker } from './AppliancePicker';
import { IndicatorVerdict } from './IndicatorVerdict';

export function IndicatorCard({ live, appliancesRead, onOpenAppliances }) {
  const { applianceId, setPreferences } = usePreferences();
  const appliances = appliancesRead.data ?? [];
  const appliance = appliances.find(({ id }) => id === applianceId) ?? appliances[0];
  const recommendedWindow = useRecommendedWindow(appliance);

  // Waiting for the appliances avoids showing the verdict for the default power first.
  const read = appliancesRead.status === 'loading' ? appliancesRead : live.read;

  return (
    <Card raised>
      <ReadView read={read} skeleton={<IndicatorSkeleton />}>
        {() => (
          <>
            {live.snapshot ? (
              <IndicatorVerdict live={live} powerW={(appliance ?? DEFAULT_APPLIANCE).powerW} />
            ) : (
              <NoSnapshot />
            )}
            <Divider />
            <Row justify="space-between">
              <AppliancePicker
                appliances={appliances}
                selectedAppliance={appliance}
                onSelect={(id) => setPreferences({ applianceId: id })}
                onOpenAppliances={onOpenAppliances}
              />
              {recommendedWindow && (
                <View accessible style={styles.window}>
                  <Text variant="small" color="textSecondary" align="right">
                    {recommendedWindow.label}
                  </Text>
                  <Text weight="bold" align="right">
                    {recommendedWindow.range}
                  </Text>
                </View>
              )}
            </Row>
          </>
        )}
      </ReadView>
    </Card>
  );
}

function NoSnapshot() {
  const { t } = useTranslation('live');

  return (
    <Row gap={spacing.md} align="flex-start">
      <IconTile icon={BroadcastIcon} size={56} />
      <Stack gap={2} style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('noSnapshot.title')}
        </Text>
        <Text color="textSecondary">{t('noSnapshot.message')}</Text>
      </Stack>
    </Row>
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
  skeletonFooter: { marginTop: 20 },
});
