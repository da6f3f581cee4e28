import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing, useTheme } from '../theme';
import { Divider } from './layout';
import { Touchable } from './Touchable';

export function Card({ padded = true, raised = false, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, raised && styles.raised, style];

  return props.onPress ? (
    <Touchable highlight style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card of rows, with a divider between each pair of children. */
export function ListCard({ children, ...props }) {
  const styles = useStyles();

  return (
    <Card padded={false} style={styles.list} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function GradientCard({ style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colors.gradients.card}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, styles.padded, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.lg },
  raised: shadows.raised,
  list: { paddingHorizontal: spacing.lg },
  gradient: {
    borderRadius: radius.card,
    backgroundColor: colors.gradients.card[0],
  },
}));
