import { createContext, useContext, useState } from 'react';

import { CustomRangeSheet } from './CustomRangeSheet';

const OpenRangeSheetContext = createContext(null);

/** Returns a function that opens the sheet with `{ period, today, minDate, onApply }`. */
export function useOpenRangeSheet() {
  return useContext(OpenRangeSheetContext);
}

/**
 * Wraps a screen and renders its custom range sheet. A PeriodSelector remounts when it moves between
 * the body and the wide header, so a sheet of its own would close and lose the typed dates.
 */
export function RangeSheetHost({ children }) {
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <OpenRangeSheetContext value={setSheetProps}>
      {children}
      {sheetProps && <CustomRangeSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </OpenRangeSheetContext>
  );
}
