import { useEffect, useState } from 'react';

/**
 * On unmount, focuses the element that had the focus before the first render. react-native-web's
 * Modal reads that element too late when a field inside it has `autoFocus`.
 */
export function useFocusRestoration() {
  const [previousElement] = useState(() => document.activeElement);

  useEffect(() => () => previousElement?.focus(), [previousElement]);
}
