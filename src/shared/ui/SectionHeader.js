import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Row } from './layout';
import { Text } from './Text';

export function SectionHeader({ title, variant = 'label', action }) {
  const isLabel = variant === 'label';

  return (
    <Row justify="space-between" style={[styles.header, isLabel && styles.label]}>
      <Text
        role="heading"
        aria-level={2}
        variant={variant}
        color={isLabel ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs },
  label: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  title: { flexShrink: 1 },
});
