import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../shared/format';
import { spacing } from '../../../shared/theme';
import { CardSegment, Divider, ProgressBar, Row, Stack, Text, Touchable } from '../../../shared/ui';
import { HomeLabel } from '../../homes/components/HomeLabel';
import { useHomeFormat } from '../../homes/useHomeFormat';
import { usePeriodLink } from '../hooks';
import { HomeBadges } from './HomeBadges';
import { SchemeHomeCells } from './SchemeHomeTable';

/** One segment of the list's card: the cells of a table row with `columns`, else a summary. */
export const SchemeHomeRow = memo(function SchemeHomeRow({
  home,
  period,
  today,
  now,
  columns,
  showProduction,
  isLast,
  isDimmed,
}) {
  const { formatLastReading } = useHomeFormat();
  const linkProps = usePeriodLink('HomeDetail', { homeId: home.id }, { period, today });
  const lastReading = formatLastReading(home, now);

  return (
    <CardSegment isLast={isLast} style={styles.segment}>
      <Divider style={styles.divider} />
      <Touchable highlight {...linkProps} style={[styles.link, isDimmed && styles.dimmed]}>
        {columns ? (
          <SchemeHomeCells home={home} columns={columns} lastReading={lastReading} />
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
    <Row gap={10} align="flex-start" style={styles.summary}>
      <View style={styles.identity}>
        <HomeLabel home={home} variant="subheading" />
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <HomeBadges home={home} style={styles.badges} />
      </View>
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
  badges: { marginTop: 6 },
  rate: { minWidth: 50, marginTop: 2 },
});
