import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getAllocationState,
  getConsumptionSeries,
  SERIES_COLOR_NAMES,
} from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { createStyles, radius, spacing, useTheme } from '../../../shared/theme';
import { Card, Row, Skeleton, SkeletonGroup, Stack, Text } from '../../../shared/ui';
import { AllocationBadge } from '../../history/components/AllocationBadge';
import { ExplanationSheet } from '../../history/components/ExplanationSheet';
import { SeriesSwatch } from '../../history/components/SeriesSwatch';

export function TodayCard({ read, hasStorage, style }) {
  const { t } = useTranslation('live');
  const totals = read.data?.totals;

  if (totals?.energy) {
    return <TodaySplit totals={totals} hasStorage={hasStorage} style={style} />;
  }
  return (
    <Card style={style}>
      <Stack>
        <Text role="heading" aria-level={2} variant="heading">
          {t('today.title')}
        </Text>
        {read.status === 'loading' ? (
          <SkeletonGroup>
            <Stack>
              <Skeleton width="100%" height={12} />
              <Skeleton width="70%" height={18} />
            </Stack>
          </SkeletonGroup>
        ) : (
          <Text color="textSecondary">{t(totals ? 'today.empty' : 'today.unavailable')}</Text>
        )}
      </Stack>
    </Card>
  );
}

function TodaySplit({ totals, hasStorage, style }) {
  const { t } = useTranslation('live');
  const format = useFormat();
  const [isExplaining, setIsExplaining] = useState(false);
  const series = getConsumptionSeries(totals.energy, hasStorage);
  const allocationState = getAllocationState(totals);

  return (
    <>
      <Card onPress={() => setIsExplaining(true)} style={style}>
        <Stack>
          <Row wrap justify="space-between">
            <Text variant="heading">{t('today.title')}</Text>
            <Text weight="semibold">
              {t('today.used', { energy: format.formatKWh(totals.energy.consumptionWh) })}
            </Text>
          </Row>
          <SplitBar series={series} />
          <Legend series={series} allocationState={allocationState} />
        </Stack>
      </Card>
      <ExplanationSheet
        visible={isExplaining}
        title={t('today.title')}
        introduction={t('today.explanation')}
        entries={series.map(({ key }) => ({
          name: t(`history:series.${key}`),
          explanation: t(`history:seriesExplanation.${key}`),
          marker: <SeriesSwatch seriesKey={key} />,
        }))}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}

function SplitBar({ series }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const segments = series.filter(({ wh }) => wh > 0);

  return (
    <View style={[styles.bar, segments.length === 0 && styles.emptyBar]}>
      {segments.map(({ key, wh }) => (
        <View
          key={key}
          style={{ flexGrow: wh, backgroundColor: colors.series[SERIES_COLOR_NAMES[key]] }}
        />
      ))}
    </View>
  );
}

function Legend({ series, allocationState }) {
  const { t } = useTranslation('history');
  const { formatKWhValue } = useFormat();
  const styles = useStyles();
  // The scheme share comes last because its badge needs a line of its own.
  const isShare = ({ key }) => key === 'schemeShare';
  const entries = [...series.filter((entry) => !isShare(entry)), ...series.filter(isShare)];

  return (
    <View style={styles.legend}>
      {entries.map(({ key, wh }) => {
        const state = isShare({ key }) ? allocationState : 'complete';
        return (
          <Row key={key} gap={6} style={styles.legendEntry}>
            <SeriesSwatch seriesKey={key} />
            <Text variant="caption">{t(`series.${key}`)}</Text>
            {state !== 'pending' && (
              <Text variant="caption" weight="bold">
                {formatKWhValue(wh)}
              </Text>
            )}
            <AllocationBadge state={state} />
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radius.pill, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.track },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { minHeight: 24 },
}));
