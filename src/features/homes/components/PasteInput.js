import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, spacing } from '../../../shared/theme';
import { Card, Text, TextField } from '../../../shared/ui';

export function PasteInput({ text, errorMessage, onChangeText }) {
  const { t } = useTranslation('homes');
  const styles = useStyles();

  return (
    <>
      <Card style={styles.card}>
        <Text>{t('paste.instructions')}</Text>
        <ExampleTable />
        <Text variant="caption" color="textSecondary">
          {t('paste.rules')}
        </Text>
      </Card>
      <TextField
        multiline
        label={t('paste.rows')}
        placeholder={t('paste.placeholder')}
        value={text}
        error={errorMessage}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
    </>
  );
}

function ExampleTable() {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const columns = Object.values(t('paste.example', { returnObjects: true }));

  return (
    <ScrollView horizontal tabIndex={0} style={styles.table} contentContainerStyle={styles.column}>
      {columns.map(({ header, value }) => (
        <View key={header} style={styles.column}>
          <Text variant="small" weight="semibold" style={[styles.cell, styles.headerCell]}>
            {header}
          </Text>
          <Text variant="small" color="textSecondary" style={styles.cell}>
            {value}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  table: { flexGrow: 0, borderWidth: 1, borderColor: colors.border, borderRadius: radius.field },
  column: { flexGrow: 1 },
  cell: { padding: spacing.sm },
  headerCell: { backgroundColor: colors.track },
}));
