import { createContext, useContext, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const IsInsideModalContext = createContext(false);

/** Draws a sheet above the screen, or above the sheet that contains it. */
export function SheetModal({ label, onRequestClose, children }) {
  const isNested = useContext(IsInsideModalContext);

  // On iOS, a Modal that closes while it presents another stays on screen and blocks every touch:
  // https://github.com/facebook/react-native/issues/54856
  if (isNested && Platform.OS === 'ios') return <NestedOverlay>{children}</NestedOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <IsInsideModalContext value={true}>{children}</IsInsideModalContext>
    </Modal>
  );
}

function NestedOverlay({ children }) {
  // Unlike a Modal, an overlay leaves the outer sheet's keyboard open, which would cover it.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
