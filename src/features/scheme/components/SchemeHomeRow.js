import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { CardSegment, Divider, Touchable } from '../../../shared/ui';
import { usePeriodLink } from '../../history/usePeriodLink';
import { HomeSummary } from './HomeSummary';
import { SchemeHomeCells } from './SchemeHomeTable';

/** One segment of the list's card: the cells of a table row with `columns`, else a summary. */
export const SchemeHomeRow = memo(function SchemeHomeRow({
  home,
  periodState,
  now,
  columns,
  sortKey,
  isLast,
  isDimmed,
}) {
  const linkProps = usePeriodLink('HomeDetail', { homeId: home.id }, periodState);

  return (
    <CardSegment isLast={isLast} aria-disabled={isDimmed} style={styles.segment}>
      <Divider style={styles.divider} />
      <Touchable highlight {...linkProps} style={[styles.link, isDimmed && styles.dimmed]}>
        {columns ? (
          <SchemeHomeCells home={home} columns={columns} now={now} />
        ) : (
          <HomeSummary home={home} sortKey={sortKey} now={now} />
        )}
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  segment: { overflow: 'hidden', paddingHorizontal: 0 },
  divider: { marginHorizontal: spacing.lg },
  link: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  dimmed: { opacity: 0.45, pointerEvents: 'none' },
});
