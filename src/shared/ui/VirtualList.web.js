import { FlatList } from 'react-native';

// FlashList recycles its cells, so their DOM order is not the list's: Tab and screen readers would
// skip rows. FlatList mounts a window of rows in order.
export function VirtualList(listProps) {
  return <FlatList keyboardShouldPersistTaps="handled" windowSize={3} {...listProps} />;
}
