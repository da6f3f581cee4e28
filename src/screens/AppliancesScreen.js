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
  ApplianceStateLegend,
  CurrentStateBadge,
  PastStateLine,
  RecommendedWindowLine,
} from '../features/live/components/ApplianceAdvice';
import { SurplusCard } from '../features/live/components/SurplusCard';
import { useLive } from '../features/live/hooks';
import { useIsWide } from '../shared/theme';
import { Banner, Columns, ListCard, ListSkeleton, Screen, Stack } from '../shared/ui';

export function AppliancesScreen({ navigation }) {
  const { t } = useTranslation('appliances');
  const isWide = useIsWide();
  const read = useAppliances();
  const live = useLive();
  // Null while the sheet is closed; `appliance` is null for a new one.
  const [sheet, setSheet] = useState(null);

  const openEmptySheet = () => setSheet({ appliance: null });
  const applianceCount = read.data?.length ?? 0;
  const addButton = <AddApplianceButton applianceCount={applianceCount} onPress={openEmptySheet} />;
  // The queue accepts a new appliance even when the list cannot load.
  const isListUnavailable = ['notCached', 'error'].includes(read.status);
  const hasFooter = isListUnavailable || (!isWide && applianceCount > 0);

  const renderBesideSurplus = (list) => (
    <Columns>
      <Stack>
        <SurplusCard live={live} />
        {isWide && <ApplianceStateLegend />}
      </Stack>
      <Stack>
        {list}
        {isWide && applianceCount > 0 && addButton}
      </Stack>
    </Columns>
  );

  const renderRow = (appliance) => (
    <ApplianceRow
      key={appliance.id}
      appliance={appliance}
      badge={<CurrentStateBadge live={live} powerW={appliance.powerW} />}
      onPress={() => setSheet({ appliance })}
    >
      <RecommendedWindowLine appliance={appliance} />
      <PastStateLine live={live} powerW={appliance.powerW} />
    </ApplianceRow>
  );

  return (
    <Screen
      title={t('title')}
      onBack={() => navigation.goBack()}
      onRefresh={() => Promise.all([read.refetch(), live.read.refetch()])}
      footer={hasFooter && <Stack style={isWide && styles.wideFooter}>{addButton}</Stack>}
    >
      <OfflineBanner reads={[read, live.read]} />
      {read.isPartial && <Banner tone="info" message={t('partialList')} />}
      <ReadView
        read={read}
        notCachedMessage={t('notCached')}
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
  wideFooter: { alignSelf: 'center' },
});
