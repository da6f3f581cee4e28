import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, createContext, useContext, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

const IS_WEB = Platform.OS === 'web';

const ItemCountContext = createContext(null);

// The default would scroll to keep the first visible item in view after a sort or a search.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A FlashList whose `data` may shrink or change order at each keystroke of a search. */
export function RecyclingList({ data, keyExtractor, ...listProps }) {
  const itemCountRef = useRef(data.length);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  // A browser hides a covered screen with `display: none`. Unless it is paused, FlashList then
  // measures every row as 0 px high, mounts all of them and loses its scroll position.
  return (
    <Activity mode={IS_WEB && !isFocused ? 'hidden' : 'visible'}>
      <ItemCountContext value={itemCountRef}>
        <FlashList
          data={data}
          // A browser's Tab order is the DOM order, which a sort keeps only if cells are keyed by index.
          keyExtractor={IS_WEB ? undefined : keyExtractor}
          CellRendererComponent={Cell}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          {...listProps}
        />
      </ItemCountContext>
    </Activity>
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
