import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Badge, Banner, CardList, Row, Stack } from '../../../shared/ui';
import { ACTION_TONES, PasteRow } from './PasteRow';

export function PastePreview({ preview }) {
  return (
    <CardList
      data={preview.rows}
      keyExtractor={(row) => String(row.line)}
      renderRow={(row) => <PasteRow row={row} />}
      ListHeaderComponent={<PreviewSummary preview={preview} />}
      // No row is focusable, so the list takes the focus to scroll by keyboard.
      tabIndex={0}
    />
  );
}

function PreviewSummary({ preview: { counts, changeCount, newGroupNames } }) {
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
      {counts.error === 0 && changeCount === 0 ? <Banner message={t('paste.noChange')} /> : null}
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

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
});
