import { StyleSheet, View } from 'react-native';

import { spacing, useIsWide } from '../../../shared/theme';
import { DataStatus } from './DataStatus';
import { TotalsFootnote } from './TotalsFootnote';

/**
 * The data status; in the wide layout, between the totals' footnote and `wideAction`. Both layouts
 * share one element tree, so that an open sheet survives a rotation.
 */
export function StatusRow({ overview: { historyRead, homesRead, statusRead }, wideAction }) {
  const isWide = useIsWide();
  // The footnote is outside the dimmed figures, so it must not describe the previous period.
  const totals = historyRead.status === 'previous' ? null : historyRead.data?.totals;

  return (
    <View style={isWide && styles.wideRow}>
      {isWide && totals ? <TotalsFootnote totals={totals} style={styles.footnote} /> : null}
      <DataStatus read={statusRead} homes={homesRead.data} style={isWide && styles.wideStatus} />
      {isWide && wideAction}
    </View>
  );
}

const styles = StyleSheet.create({
  wideRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  footnote: { flex: 1, paddingLeft: spacing.lg },
  wideStatus: { minWidth: 200, maxWidth: '45%' },
});
