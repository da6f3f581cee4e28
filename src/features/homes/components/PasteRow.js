import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../../shared/theme';
import { Badge, Row, Stack, Text } from '../../../shared/ui';
import { useHomeFormat } from '../useHomeFormat';

export const ACTION_TONES = {
  error: 'danger',
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
};

/** One pasted row: what the import does with it, or why it cannot be imported. */
export function PasteRow({ row }) {
  const { t } = useTranslation('homes');
  const { formatSummary } = useHomeFormat();
  const source = [
    t('paste.row', { number: row.line }),
    row.meterId && t('meterSummary', { meterId: row.meterId }),
  ];

  return (
    <Stack gap={spacing.sm} style={styles.row}>
      <View>
        <Row align="flex-start">
          <Text variant="subheading" style={styles.text}>
            {row.label || t('paste.noLabel')}
          </Text>
          <Badge tone={ACTION_TONES[row.action]} label={t(`paste.actions.${row.action}`)} />
        </Row>
        {row.action === 'error' ? null : (
          <Text variant="caption" color="textSecondary">
            {formatSummary(row)}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {source.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {row.errors.map((error) => (
        <RowError key={error.field} {...error} />
      ))}
    </Stack>
  );
}

function RowError({ field, code, value }) {
  const { t } = useTranslation('homes');
  const { colors } = useTheme();

  return (
    <Row align="flex-start">
      <WarningCircleIcon aria-hidden size={18} color={colors.danger} />
      <Text variant="caption" color="danger" style={styles.text}>
        {t([`paste.errors.${code}`, 'paste.errors.invalid'], {
          field: t(`fields.${field}`),
          value,
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { flex: 1 },
});
