import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Row, Sheet, Text } from '../../../shared/ui';

/** Explains each of `entries`, `{ name, explanation, marker? }`, in a sentence. */
export function ExplanationSheet({ visible, title, introduction, entries, onClose }) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Text>{introduction}</Text>
      {entries.map(({ name, explanation, marker }) => (
        <View key={name} style={styles.entry}>
          <Row>
            {marker}
            <Text weight="semibold" style={styles.name}>
              {name}
            </Text>
          </Row>
          <Text color="textSecondary">{explanation}</Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs / 2 },
  name: { flexShrink: 1 },
});
