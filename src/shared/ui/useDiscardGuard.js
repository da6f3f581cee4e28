import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a screen with unsaved input is closed. Render DiscardSheet with `sheetProps`, and
 * call `leaveScreen` to go back without the question after a save.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const isLeaving = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaving.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    sheetProps: {
      visible: pendingAction !== null,
      onClose: () => setPendingAction(null),
      onDiscard: () => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      },
    },
    leaveScreen: () => {
      isLeaving.current = true;
      navigation.goBack();
    },
  };
}
