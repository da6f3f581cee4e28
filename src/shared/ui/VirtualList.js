import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const ItemCountContext = createContext(null);

// The default would scroll to keep the first visible item in view after a sort or a search.
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * A FlashList whose `data` may shrink or change order at each keystroke of a search. On the web,
 * the rows after `urgentRowCount` update in a deferred render; FlashList mounts too few to need it.
 */
export function VirtualList({ data, urgentRowCount, ...listProps }) {
  const itemCountRef = useRef(data.length);

  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        {...listProps}
      />
    </ItemCountContext>
  );
}

// FlashList throws on a layout event that arrives after the cell's index has left `data`:
// https://github.com/Shopify/flash-list/issues/2291
function Cell({ index, onLayout, ...viewProps }) {
  const itemCountRef = useContext(ItemCountContext);

  function handleLayout(event) {
    if (index < itemCountRef.current) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
