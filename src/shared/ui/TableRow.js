import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing, useIsExtraWide } from '../theme';
import { Text } from './Text';

/** `columns` maps each column's name to the style that sizes it, in display order. */
export function TableRow({ columns, renderCell, style }) {
  return (
    <View style={[styles.row, style]}>
      {Object.entries(columns).map(([name, columnStyle]) => (
        <View key={name} style={columnStyle}>
          {renderCell(name)}
        </View>
      ))}
    </View>
  );
}

export function TableHeader({ columns, getTitle, style }) {
  return (
    <TableRow
      columns={columns}
      renderCell={(name) => (
        <Text variant="label" color="textSecondary">
          {getTitle(name)}
        </Text>
      )}
      style={[styles.header, style]}
    />
  );
}

/** Returns `columns`, without those in `optionalNames` unless the window is extra wide. */
export function useFittingColumns(columns, optionalNames) {
  const isExtraWide = useIsExtraWide();

  return useMemo(
    () =>
      Object.fromEntries(
        Object.entries(columns).filter(([name]) => isExtraWide || !optionalNames.includes(name)),
      ),
    [columns, optionalNames, isExtraWide],
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  header: { minHeight: MIN_TARGET_SIZE },
});
