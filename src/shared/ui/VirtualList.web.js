import { useDeferredValue, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme';

const INITIAL_ROW_COUNT = 8;

// FlashList recycles its cells, so their DOM order is not the list's: Tab and screen readers would
// skip rows. FlatList mounts rows in order, but under a tall header it misjudges their offsets and
// mounts them all, so it receives more of `data` as the user scrolls.
export function VirtualList({ data, renderItem, urgentRowCount = Infinity, ...listProps }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { height: windowHeight } = useWindowDimensions();

  function appendRows() {
    if (rowCount < data.length) setRowCount(rowCount * 2);
  }

  // Content that fits in the window emits no scroll event, so `onEndReached` may never be called.
  function fillWindow(_, contentHeight) {
    if (rowCount < data.length && contentHeight > 0 && contentHeight <= windowHeight) {
      setRowCount(Math.max(rowCount, Math.ceil(windowHeight / MIN_TARGET_SIZE)));
    }
  }

  return (
    <FlatList
      data={data.slice(0, rowCount)}
      renderItem={(info) => (
        <DeferrableRow isDeferred={info.index >= urgentRowCount}>{renderItem(info)}</DeferrableRow>
      )}
      keyboardShouldPersistTaps="handled"
      // Keeps the rows mounted under another screen, which preserves the scroll position.
      initialNumToRender={rowCount}
      onContentSizeChange={fillWindow}
      onEndReached={appendRows}
      onEndReachedThreshold={0.25}
      {...listProps}
    />
  );
}

// Scrolled rows stay mounted, and updating a hundred of them at once would delay the paint.
function DeferrableRow({ isDeferred, children }) {
  const deferredChildren = useDeferredValue(isDeferred ? children : null);

  return isDeferred ? (deferredChildren ?? children) : children;
}
