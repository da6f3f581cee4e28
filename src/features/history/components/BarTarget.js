import { memo } from 'react';
import { Pressable } from 'react-native';

import { createStyles } from '../../../shared/theme';

const HOLD_DELAY_MS = 300;

/** A bar's whole column. A chart is one tab stop, and the arrow keys move between its bars. */
export const BarTarget = memo(function BarTarget({ index, label, isTabStop, handlers }) {
  const styles = useStyles();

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

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, outlineColor: colors.focusRing, outlineOffset: 2 },
}));
