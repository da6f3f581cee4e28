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
  const totals = historyRead.data?.totals;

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
