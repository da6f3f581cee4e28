import { useTranslation } from 'react-i18next';

import { PasteActions } from '../features/homes/components/PasteActions';
import { PasteInput } from '../features/homes/components/PasteInput';
import { PastePreview } from '../features/homes/components/PastePreview';
import { useHomeImport } from '../features/homes/useHomeImport';
import { DiscardSheet, Screen } from '../shared/ui';

export function PasteHomesScreen({ navigation }) {
  const { t } = useTranslation('homes');
  const homeImport = useHomeImport();
  const { preview, isPreviewOpen } = homeImport;

  return (
    <Screen
      title={t('paste.title')}
      subtitle={t(isPreviewOpen ? 'paste.previewStep' : 'paste.inputStep')}
      width="narrow"
      scroll={!isPreviewOpen}
      onBack={isPreviewOpen ? homeImport.closePreview : () => navigation.goBack()}
      footer={<PasteActions homeImport={homeImport} />}
    >
      {isPreviewOpen ? <PastePreview preview={preview} /> : <PasteInput homeImport={homeImport} />}
      <DiscardSheet {...homeImport.discardGuard.sheetProps} />
    </Screen>
  );
}
