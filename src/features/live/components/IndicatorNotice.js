import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { IconTile, Row, Stack, Text } from '../../../shared/ui';

/** Explains why there is no appliance state, in about the space that IndicatorState takes. */
export function IndicatorNotice({ icon, tone, title, message }) {
  return (
    <Row gap={spacing.md} align="flex-start">
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap={2} style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
