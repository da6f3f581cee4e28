import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApplianceSheet } from '../../appliances/components/ApplianceSheet';
import { useAppliances } from '../../appliances/hooks';
import { OfflineBanner } from '../../connectivity/components/OfflineBanner';
import { combineReads } from '../../connectivity/readState';
import { useInsights } from '../useInsights';
import { useLive } from '../useLive';
import { useSelectedAppliance } from '../useSelectedAppliance';
import { useTodayHistory } from '../useTodayHistory';
import { AppliancePicker } from './AppliancePicker';
import { BatteryCard } from './BatteryCard';
import { HomeTiles } from './HomeTiles';
import { IndicatorCard } from './IndicatorCard';
import { LiveHeader } from './LiveHeader';
import { LiveScene } from './LiveScene';
import { PowerFigures } from './PowerFigures';
import { SchemeSurplusCard } from './SchemeSurplusCard';
import { SkyLayout } from './SkyLayout';
import { StaleBanner } from './StaleBanner';
import { TodayCard } from './TodayCard';

export function LinkedHome({ home, onOpenSettings, onOpenHistory, onOpenAppliances }) {
  const { t } = useTranslation('live');
  const live = useLive();
  const insightsRead = useInsights();
  const todayRead = useTodayHistory(home.id);
  const appliancesRead = useAppliances();
  const appliances = appliancesRead.data ?? [];
  const { selectedAppliance, selectAppliance } = useSelectedAppliance(appliances);
  // The sheets are outside IndicatorCard, which SkyLayout remounts when the layout changes.
  const [sheetName, setSheetName] = useState(null);
  const openSheet = () => setSheetName(appliances.length > 0 ? 'picker' : 'form');
  const closeSheet = () => setSheetName(null);

  // The scheme's surplus is a live figure, so a cached one is not shown.
  const schemeSurplusW =
    live.isCurrent && insightsRead.status === 'ready' ? insightsRead.data.schemeSurplusW : null;
  const { refresh } = combineReads({
    liveRead: live.read,
    insightsRead,
    todayRead,
    appliancesRead,
  });

  return (
    <>
      <SkyLayout
        sky={live.sky}
        header={
          <>
            <LiveHeader
              title={home.label}
              subtitle={t(getSubtitleKey(live), live.readingTimeParams)}
              dotColorName={live.isCurrent ? 'liveDot' : 'staleDot'}
              onOpenSettings={onOpenSettings}
            />
            <OfflineBanner reads={[live.read]} />
            {live.shouldWarnOfStaleData && <StaleBanner snapshot={live.snapshot} now={live.now} />}
          </>
        }
        figures={<PowerFigures snapshot={live.snapshot} />}
        scene={<LiveScene live={live} hasBattery={home.hasStorage} />}
        mainCard={
          <IndicatorCard
            live={live}
            appliance={selectedAppliance}
            isApplianceLoading={appliancesRead.status === 'loading'}
            surplusProfileW={insightsRead.data?.surplusProfileW}
            onOpenPicker={appliancesRead.data ? openSheet : onOpenAppliances}
            onRetry={refresh}
          />
        }
        tiles={
          <HomeTiles
            live={live}
            appliances={appliancesRead.data}
            onOpenHistory={onOpenHistory}
            onOpenAppliances={onOpenAppliances}
          />
        }
        lastCard={schemeSurplusW > 0 && <SchemeSurplusCard schemeSurplusW={schemeSurplusW} />}
        onRefresh={refresh}
      >
        {home.hasStorage && (
          <BatteryCard
            capacityKWh={home.batteryCapacityKWh}
            live={live}
            todayTotals={todayRead.data?.totals}
            style={styles.card}
          />
        )}
        <TodayCard
          read={todayRead}
          hasStorage={home.hasStorage}
          // Without live data, IndicatorCard already has a Retry button.
          onRetry={live.read.data && refresh}
          style={styles.card}
        />
      </SkyLayout>
      {sheetName === 'form' && <ApplianceSheet appliance={null} onClose={closeSheet} />}
      {sheetName === 'picker' && (
        <AppliancePicker
          appliances={appliances}
          selectedAppliance={selectedAppliance}
          onSelect={selectAppliance}
          onOpenAppliances={onOpenAppliances}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function getSubtitleKey({ snapshot, read }) {
  if (snapshot) return 'subtitle.lastReading';
  if (read.status === 'loading') return 'subtitle.loading';
  return read.data ? 'subtitle.noSnapshot' : 'subtitle.unavailable';
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
