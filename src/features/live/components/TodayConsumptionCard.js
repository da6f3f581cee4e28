import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getAllocationState,
  getConsumptionSeries,
  SERIES_COLOR_NAMES,
} from '../../../entities/energy';
import { useFormat } from '../../../shared/format';
import { createStyles, radius, spacing, useIsWide, useTheme } from '../../../shared/theme';
import { Card, Row, Stack, Text } from '../../../shared/ui';
import { AmountRow } from '../../history/components/AmountRow';
import { ExplanationSheet } from '../../history/components/ExplanationSheet';
import { SeriesSwatch } from '../../history/components/SeriesSwatch';

/** Today's consumption by source. A press explains each series. */
export function TodayConsumptionCard({ totals, hasStorage, style }) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const { formatKWh } = useFormat();
  const [isExplaining, setIsExplaining] = useState(false);
  const series = getConsumptionSeries(totals.energy, hasStorage);

  return (
    <>
      <Card aria-haspopup="dialog" onPress={() => setIsExplaining(true)} style={style}>
        <Stack>
          <Row wrap justify="space-between" gap={spacing.xs}>
            <Row gap={6}>
              <Text variant="heading">{t('today.title')}</Text>
              <InfoIcon aria-hidden size={16} color={colors.textSecondary} />
            </Row>
            <Text weight="semibold">
              {t('today.used', { energy: formatKWh(totals.energy.consumptionWh) })}
            </Text>
          </Row>
          <SplitBar series={series} />
          <Legend
            series={series}
            allocationState={getAllocationState(totals)}
            hasStorage={hasStorage}
          />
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
          style={[
            styles.segment,
            { flexGrow: wh, backgroundColor: colors.series[SERIES_COLOR_NAMES[key]] },
          ]}
        />
      ))}
    </View>
  );
}

function Legend({ series, allocationState, hasStorage }) {
  const { t } = useTranslation('history');
  const styles = useStyles();
  const isWide = useIsWide();
  // Without a battery card beside it, the wide card spans the page.
  const columnGap = hasStorage ? spacing.xl : 4 * spacing.xl;

  return (
    <View role="list" style={isWide && [styles.wideLegend, { columnGap }]}>
      {series.map(({ key, wh }) => (
        <View key={key} style={isWide && styles.wideLegendCell}>
          <AmountRow
            seriesKey={key}
            name={t(`series.${key}`)}
            wh={wh}
            allocationState={key === 'schemeShare' ? allocationState : 'complete'}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radius.pill, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.track },
  segment: { minWidth: 3 },
  wideLegend: { flexDirection: 'row', flexWrap: 'wrap' },
  wideLegendCell: { flexGrow: 1, flexBasis: 226 },
}));
