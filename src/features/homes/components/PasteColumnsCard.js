import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing, useIsWide } from '../../../shared/theme';
import { Card, Text } from '../../../shared/ui';

/** Explains which columns the pasted text may have. */
export function PasteColumnsCard() {
  const { t } = useTranslation('homes');
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('paste.columns')}
      </Text>
      <ExampleTable />
      <Text variant="caption" color="textSecondary">
        {t('paste.rules')}
      </Text>
    </Card>
  );
}

/** A header row and one example row, transposed on a phone so that every column fits. */
function ExampleTable() {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const isWide = useIsWide();
  const columns = Object.values(t('paste.example', { returnObjects: true }));
  const cellStyle = [styles.cell, !isWide && styles.equalWidth];

  return (
    <View style={[styles.table, isWide && styles.row]}>
      {columns.map(({ header, value }) => (
        <View key={header} style={isWide ? styles.equalWidth : styles.row}>
          <Text variant="small" weight="semibold" style={[cellStyle, styles.headerCell]}>
            {header}
          </Text>
          <Text variant="small" color="textSecondary" style={cellStyle}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  cell: { padding: spacing.sm },
  headerCell: { backgroundColor: colors.track },
}));
