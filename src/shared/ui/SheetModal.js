import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useFocusRestoration } from './useFocusRestoration';

// Holds the outer sheet's `setIsCovered`, or null outside any sheet.
const OuterSheetContext = createContext(null);

/** Draws `children({ isNested, isCovered })` above the screen, or above the sheet that contains it. */
export function SheetModal({ label, onRequestClose, children }) {
  const setIsOuterCovered = useContext(OuterSheetContext);
  const isNested = setIsOuterCovered !== null;
  const [isCovered, setIsCovered] = useState(false);

  useFocusRestoration();
  useLayoutEffect(() => {
    setIsOuterCovered?.(true);
    return () => setIsOuterCovered?.(false);
  }, [setIsOuterCovered]);

  const content = (
    <OuterSheetContext value={setIsCovered}>{children({ isNested, isCovered })}</OuterSheetContext>
  );

  // On iOS, a Modal that closes while it presents another stays on screen and blocks every touch:
  // https://github.com/facebook/react-native/issues/54856
  if (isNested && Platform.OS === 'ios') return <NestedOverlay>{content}</NestedOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // react-native-web leaves a covered modal exposed to screen readers, without its role.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

function NestedOverlay({ children }) {
  // Unlike a Modal, an overlay leaves the outer sheet's keyboard open, which would cover it.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
