import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const HOLD_DELAY_MS = 300;

/** A bar's whole column. A chart is one tab stop, and the arrow keys move between its bars. */
export const BarTarget = memo(function BarTarget({ index, label, isTabStop, handlers }) {
  return (
    <Pressable
      ref={(element) => handlers.registerBar(index, element)}
      role="button"
      aria-label={label}
      tabIndex={isTabStop ? 0 : -1}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => handlers.pressBar(index)}
      onLongPress={({ nativeEvent }) => handlers.startSlide(index, nativeEvent.pageX)}
      onHoverIn={() => handlers.selectBar(index)}
      onHoverOut={handlers.clearSelection}
      onFocus={() => handlers.selectBar(index)}
      onBlur={handlers.clearSelection}
      onKeyDown={({ nativeEvent }) => handlers.pressKey(index, nativeEvent.key)}
      style={styles.column}
    />
  );
});

const styles = StyleSheet.create({
  column: { flex: 1 },
});
