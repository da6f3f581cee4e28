import { useState } from 'react';

import { DiscardSheet } from './ConfirmSheet';
import { SheetFrame } from './SheetFrame';

/** With `isDirty`, closing the sheet first asks whether to discard the input. */
export function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ isDirty = false, onClose, ...frameProps }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <SheetFrame
      onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
      nestedSheet={
        <DiscardSheet
          visible={isConfirmingDiscard}
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      }
      {...frameProps}
    />
  );
}
