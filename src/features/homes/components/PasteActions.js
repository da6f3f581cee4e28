import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../../shared/ui';

export function PasteActions({ homeImport }) {
  const { t } = useTranslation('homes');
  const { preview, isPreviewOpen, isLoading, errorMessage } = homeImport;

  if (!isPreviewOpen) {
    return (
      <Button
        label={t('paste.preview')}
        disabled={!homeImport.hasText}
        loading={isLoading}
        onPress={homeImport.loadPreview}
      />
    );
  }
  if (preview.counts.error > 0 || preview.changeCount === 0) {
    return <Button label={t('paste.editRows')} onPress={homeImport.closePreview} />;
  }
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        label={t('paste.confirm', { count: preview.changeCount })}
        loading={isLoading}
        onPress={homeImport.confirmImport}
      />
    </>
  );
}
