import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../../shared/theme';
import { Badge, Banner, CardList, ListRow, Row, Stack, Text } from '../../../shared/ui';
import { useHomeFormat } from '../useHomeFormat';

const ACTION_TONES = { error: 'danger', create: 'success', update: 'info', unchanged: 'neutral' };

export function PastePreview({ preview }) {
  return (
    <CardList
      data={preview.rows}
      keyExtractor={(row) => String(row.line)}
      renderRow={(row) => <PreviewRow row={row} />}
      ListHeaderComponent={<PreviewSummary preview={preview} />}
      tabIndex={0}
    />
  );
}

function PreviewSummary({ preview: { rows, counts, changeCount, newGroupNames } }) {
  const { t } = useTranslation('homes');

  return (
    <Stack style={styles.summary}>
      <Row wrap>
        {Object.entries(counts)
          .filter(([, count]) => count > 0)
          .map(([action, count]) => (
            <Badge
              key={action}
              tone={ACTION_TONES[action]}
              label={t(`paste.counts.${action}`, { count })}
            />
          ))}
      </Row>
      {counts.error > 0 ? <Banner tone="danger" message={t('paste.fixErrors')} /> : null}
      {counts.error === 0 && changeCount === 0 ? (
        <Banner message={t(rows.length > 0 ? 'paste.noChange' : 'paste.noRows')} />
      ) : null}
      {counts.error === 0 && newGroupNames.length > 0 ? (
        <Banner
          tone="info"
          message={t('paste.newGroups', {
            count: newGroupNames.length,
            names: newGroupNames.join(', '),
          })}
        />
      ) : null}
    </Stack>
  );
}

function PreviewRow({ row }) {
  const { t } = useTranslation('homes');
  const { formatSummary } = useHomeFormat();
  const details = [
    t('paste.line', { line: row.line }),
    row.meterId,
    row.action !== 'error' && formatSummary(row),
  ];

  return (
    <View>
      <ListRow
        title={row.label || t('paste.noLabel')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <Badge tone={ACTION_TONES[row.action]} label={t(`paste.actions.${row.action}`)} />
        }
      />
      {row.errors.map((error) => (
        <RowError key={error.field} {...error} />
      ))}
    </View>
  );
}

function RowError({ field, code, value }) {
  const { t } = useTranslation('homes');
  const { colors } = useTheme();

  return (
    <Row align="flex-start" style={styles.error}>
      <WarningCircleIcon size={18} color={colors.danger} />
      <Text variant="caption" color="danger" style={styles.errorText}>
        {t([`paste.errors.${code}`, 'paste.errors.invalid'], {
          field: t(`fields.${field}`),
          value,
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  error: { marginTop: -spacing.xs, paddingBottom: spacing.md },
  errorText: { flex: 1 },
});
