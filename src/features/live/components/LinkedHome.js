import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppliances } from '../../appliances/hooks';
import { OfflineBanner } from '../../connectivity/components/OfflineBanner';
import { useInsights, useLive } from '../hooks';
import { useTodayHistory } from '../useTodayHistory';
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
  const insights = useInsights();
  const today = useTodayHistory(home.id);
  const appliances = useAppliances();

  // The scheme's surplus is a live figure, so a cached one is not shown.
  const schemeSurplusW =
    live.isCurrent && insights.status === 'ready' ? insights.data.schemeSurplusW : null;
  const refresh = () =>
    Promise.all([live.read, insights, today, appliances].map((read) => read.refetch()));

  return (
    <SkyLayout
      isDaylight={live.isDaylight}
      header={
        <>
          <LiveHeader
            title={home.label}
            subtitle={
              live.snapshot ? t('lastReading', { time: live.readingTime }) : t('awaitingReading')
            }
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
          appliancesRead={appliances}
          onOpenAppliances={onOpenAppliances}
        />
      }
      tiles={
        <HomeTiles
          live={live}
          appliances={appliances.data}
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
          todayTotals={today.data?.totals}
          style={styles.card}
        />
      )}
      <TodayCard read={today} hasStorage={home.hasStorage} style={styles.card} />
    </SkyLayout>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
