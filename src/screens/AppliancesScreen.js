import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddApplianceButton } from '../features/appliances/components/AddApplianceButton';
import { ApplianceSheet } from '../features/appliances/components/ApplianceSheet';
import { NoAppliances } from '../features/appliances/components/NoAppliances';
import { useAppliances } from '../features/appliances/hooks';
import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ReadView } from '../features/connectivity/components/ReadView';
import { combineReads } from '../features/connectivity/readState';
import { ApplianceAdviceRow } from '../features/live/components/ApplianceAdviceRow';
import { SurplusLayout } from '../features/live/components/SurplusLayout';
import { useInsights } from '../features/live/useInsights';
import { useLive } from '../features/live/useLive';
import { useIsWide } from '../shared/theme';
import { Banner, ListCard, ListSkeleton, Screen, Stack } from '../shared/ui';

export function AppliancesScreen({ navigation }) {
  const { t } = useTranslation('appliances');
  const isWide = useIsWide();
  const appliancesRead = useAppliances();
  const insightsRead = useInsights();
  const live = useLive();
  // Null while the sheet is closed; `appliance` is null for a new one.
  const [sheet, setSheet] = useState(null);

  const openEmptySheet = () => setSheet({ appliance: null });
  const applianceCount = appliancesRead.data?.length ?? 0;
  const addButton = <AddApplianceButton applianceCount={applianceCount} onPress={openEmptySheet} />;
  // The queue accepts a new appliance even when the list cannot load.
  const isListUnavailable = ['notCached', 'error'].includes(appliancesRead.status);
  const hasFooter = isListUnavailable || (!isWide && applianceCount > 0);

  const renderList = (appliances) => (
    <SurplusLayout live={live}>
      <ListCard>
        {appliances.map((appliance) => (
          <ApplianceAdviceRow
            key={appliance.id}
            appliance={appliance}
            live={live}
            surplusProfileW={insightsRead.data?.surplusProfileW}
            onPress={() => setSheet({ appliance })}
          />
        ))}
      </ListCard>
      {isWide && addButton}
    </SurplusLayout>
  );

  return (
    <Screen
      title={t('title')}
      onBack={() => navigation.goBack()}
      onRefresh={combineReads({ appliancesRead, insightsRead, liveRead: live.read }).refresh}
      footer={hasFooter && <Stack style={isWide && styles.wideFooter}>{addButton}</Stack>}
    >
      <OfflineBanner reads={[appliancesRead, live.read]} />
      {appliancesRead.isPartial && <Banner tone="info" message={t('partialList')} />}
      <ReadView
        read={appliancesRead}
        notCachedMessage={t('notCached')}
        skeleton={
          <SurplusLayout live={live}>
            <ListSkeleton rowCount={3} />
          </SurplusLayout>
        }
        style={styles.content}
      >
        {(appliances) =>
          appliances.length > 0 ? renderList(appliances) : <NoAppliances onAdd={openEmptySheet} />
        }
      </ReadView>
      {sheet && <ApplianceSheet appliance={sheet.appliance} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  wideFooter: { alignSelf: 'center' },
});
