import { createContext, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';

const ScrollViewRefContext = createContext(null);

/** Returns a function that scrolls the enclosing sheet to its end. Outside a sheet it does nothing. */
export function useScrollSheetToEnd() {
  const scrollViewRef = useContext(ScrollViewRefContext);

  return () => scrollViewRef?.current?.scrollToEnd();
}

export function SheetScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);

  return (
    <ScrollViewRefContext value={scrollViewRef}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        {...scrollViewProps}
      />
    </ScrollViewRefContext>
  );
}
