import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Card, IconTile, Row, Text } from '../../../shared/ui';

const CardHeader = memo(function CardHeader({ icon, tone, title, caption }) {
  return (
    <Row gap={spacing.md}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </Row>
  );
});

/** A titled list of AmountRow children. */
export function AmountsCard({ icon, tone, title, caption, children }) {
  return (
    <Card style={styles.card}>
      <CardHeader icon={icon} tone={tone} title={title} caption={caption} />
      <View role="list">{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  titles: { flex: 1 },
});
