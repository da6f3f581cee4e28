import { useTranslation } from 'react-i18next';

import { PasteActions } from '../features/homes/components/PasteActions';
import { PasteInput } from '../features/homes/components/PasteInput';
import { PastePreview } from '../features/homes/components/PastePreview';
import { useHomeImport } from '../features/homes/useHomeImport';
import { DiscardSheet, Screen } from '../shared/ui';

export function PasteHomesScreen({ navigation }) {
  const { t } = useTranslation('homes');
  const homeImport = useHomeImport();
  const { preview } = homeImport;

  return (
    <Screen
      title={t('paste.title')}
      subtitle={t(preview ? 'paste.previewStep' : 'paste.inputStep')}
      width="narrow"
      scroll={!preview}
      onBack={preview ? homeImport.closePreview : () => navigation.goBack()}
      footer={<PasteActions homeImport={homeImport} />}
    >
      {preview ? (
        <PastePreview preview={preview} />
      ) : (
        <PasteInput
          text={homeImport.text}
          errorMessage={homeImport.errorMessage}
          onChangeText={homeImport.changeText}
        />
      )}
      <DiscardSheet {...homeImport.discardGuard.sheetProps} />
    </Screen>
  );
}
