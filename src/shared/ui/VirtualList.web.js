import { useState } from 'react';
import { FlatList } from 'react-native';

const INITIAL_ROW_COUNT = 8;

// FlashList recycles its cells, so their DOM order is not the list's: Tab and screen readers would
// skip rows. FlatList mounts rows in order, but under a tall header it misjudges their offsets and
// mounts them all, so it receives more of `data` as the user scrolls.
export function VirtualList({ data, ...listProps }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function appendRows() {
    if (rowCount < data.length) setRowCount(rowCount * 2);
  }

  return (
    <FlatList
      data={data.slice(0, rowCount)}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
      onEndReached={appendRows}
      onEndReachedThreshold={0.25}
      {...listProps}
    />
  );
}
