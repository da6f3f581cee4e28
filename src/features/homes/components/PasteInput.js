import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsWide } from '../../../shared/theme';
import { Button, ListCard, SectionHeader, showToast, Text, TextField } from '../../../shared/ui';
import { PasteColumnsCard } from './PasteColumnsCard';
import { PasteRow } from './PasteRow';

// This list is not virtualized; the preview shows every row.
const MAX_INVALID_ROW_COUNT = 20;

export function PasteInput({ homeImport }) {
  const { t } = useTranslation('homes');
  const isWide = useIsWide();
  const { text, hasText, preview, errorMessage, changeText } = homeImport;

  function clearRows() {
    changeText('');
    showToast({
      message: t('paste.cleared'),
      actionLabel: t('paste.undo'),
      onAction: () => changeText(text),
    });
  }

  return (
    <>
      <Text color="textSecondary">{t('paste.instructions')}</Text>
      <TextField
        multiline
        autoFocus={isWide}
        label={t('paste.rows')}
        placeholder={t('paste.placeholder')}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      {hasText ? (
        <Button
          variant="secondary"
          size="medium"
          label={t('paste.clear')}
          onPress={clearRows}
          style={styles.clearButton}
        />
      ) : null}
      {preview?.invalidRows.length > 0 ? <InvalidRows rows={preview.invalidRows} /> : null}
      <PasteColumnsCard />
    </>
  );
}

function InvalidRows({ rows }) {
  const { t } = useTranslation('homes');

  return (
    <>
      <SectionHeader variant="heading" title={t('paste.counts.error', { count: rows.length })} />
      <ListCard>
        {rows.slice(0, MAX_INVALID_ROW_COUNT).map((row) => (
          <PasteRow key={row.line} row={row} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-start' },
});
