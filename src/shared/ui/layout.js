import { Children } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, useIsWide } from '../theme';

export function Stack({ gap = spacing.md, style, ...viewProps }) {
  return <View style={[{ gap }, style]} {...viewProps} />;
}

export function Row({ gap = spacing.sm, align = 'center', justify, wrap, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap,
  };

  return <View style={[layout, style]} {...viewProps} />;
}

/** Equal columns in the wide layout, a vertical stack otherwise. */
export function Columns({ children }) {
  const styles = useStyles();
  const isWide = useIsWide();

  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.stack, isWide && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Divider({ style }) {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
