import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddApplianceButton } from '../features/appliances/components/AddApplianceButton';
import { ApplianceRow } from '../features/appliances/components/ApplianceRow';
import { ApplianceSheet } from '../features/appliances/components/ApplianceSheet';
import { NoAppliances } from '../features/appliances/components/NoAppliances';
import { useAppliances } from '../features/appliances/hooks';
import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ReadView } from '../features/connectivity/components/ReadView';
import {
  ApplianceStateBadge,
  ApplianceStateLegend,
  RecommendedWindowText,
} from '../features/live/components/ApplianceAdvice';
import { SurplusCard } from '../features/live/components/SurplusCard';
import { useLive } from '../features/live/hooks';
import { useIsWide } from '../shared/theme';
import { Columns, ListCard, ListSkeleton, Screen, Stack, useGoBack } from '../shared/ui';

export function AppliancesScreen() {
  const { t } = useTranslation('appliances');
  const goBack = useGoBack('HomeNow');
  const isWide = useIsWide();
  const read = useAppliances();
  const live = useLive();
  // Null while the sheet is closed; `appliance` is null for a new one.
  const [sheet, setSheet] = useState(null);

  const openEmptySheet = () => setSheet({ appliance: null });
  const addButton = read.data?.length > 0 && (
    <AddApplianceButton applianceCount={read.data.length} onPress={openEmptySheet} />
  );

  const renderBesideSurplus = (list) => (
    <Columns>
      <Stack>
        <SurplusCard live={live} />
        {isWide && <ApplianceStateLegend />}
      </Stack>
      <Stack>
        {list}
        {isWide && addButton}
      </Stack>
    </Columns>
  );

  const renderRow = (appliance) => (
    <ApplianceRow
      key={appliance.id}
      appliance={appliance}
      badge={<ApplianceStateBadge live={live} powerW={appliance.powerW} />}
      onPress={() => setSheet({ appliance })}
    >
      <RecommendedWindowText appliance={appliance} />
    </ApplianceRow>
  );

  return (
    <Screen
      title={t('title')}
      onBack={goBack}
      onRefresh={() => Promise.all([read.refetch(), live.read.refetch()])}
      footer={!isWide && addButton}
    >
      <OfflineBanner reads={[read, live.read]} />
      <ReadView
        read={read}
        skeleton={renderBesideSurplus(<ListSkeleton rowCount={3} />)}
        style={styles.content}
      >
        {(appliances) =>
          appliances.length === 0 ? (
            <NoAppliances onAdd={openEmptySheet} />
          ) : (
            renderBesideSurplus(<ListCard>{appliances.map(renderRow)}</ListCard>)
          )
        }
      </ReadView>
      {sheet && <ApplianceSheet appliance={sheet.appliance} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
