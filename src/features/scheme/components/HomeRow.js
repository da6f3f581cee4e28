import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { CardSegment, Divider, ProgressBar, Row, Stack, Text, Touchable } from '../../../shared/ui';
import { HomeLabel } from '../../homes/components/HomeLabel';
import { usePeriodLink } from '../hooks';
import { HomeBadges } from './HomeBadges';
import { HomeTableCells } from './HomeTable';

/** One segment of the list's card: the cells of a table row with `columns`, else a summary. */
export const HomeRow = memo(function HomeRow({
  home,
  period,
  today,
  now,
  columns,
  showProduction,
  isLast,
  isDimmed,
}) {
  const { t } = useTranslation('scheme');
  const { formatAge } = useFormat();
  const linkProps = usePeriodLink('HomeDetail', { homeId: home.id }, { period, today });
  const lastReading = home.lastReadingAt ? formatAge(home.lastReadingAt, now) : t('list.noReading');

  return (
    <CardSegment isLast={isLast} style={styles.segment}>
      <Divider style={styles.divider} />
      <Touchable highlight {...linkProps} style={[styles.link, isDimmed && styles.dimmed]}>
        {columns ? (
          <HomeTableCells home={home} columns={columns} lastReading={lastReading} />
        ) : (
          <HomeSummary home={home} lastReading={lastReading} showProduction={showProduction} />
        )}
      </Touchable>
    </CardSegment>
  );
});

function HomeSummary({ home, lastReading, showProduction }) {
  const { formatKWh, formatPercent } = useFormat();
  const { energy, selfConsumptionRate } = home.totals;
  const details = [showProduction && formatKWh(energy?.productionWh), home.groupName, lastReading];

  return (
    <Row gap={10} style={styles.summary}>
      <Row wrap gap={spacing.xs} style={styles.identity}>
        <View style={styles.titles}>
          <HomeLabel home={home} variant="subheading" />
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <HomeBadges home={home} style={styles.badges} />
      </Row>
      <Stack gap={spacing.xs} style={styles.rate}>
        <Text variant="subheading" align="right">
          {formatPercent(selfConsumptionRate)}
        </Text>
        <ProgressBar value={selfConsumptionRate} height={6} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden', paddingHorizontal: 0 },
  divider: { marginHorizontal: spacing.lg },
  link: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  dimmed: { opacity: 0.45 },
  summary: { paddingVertical: spacing.xs },
  identity: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
  badges: { flexShrink: 1 },
  rate: { minWidth: 46 },
});
