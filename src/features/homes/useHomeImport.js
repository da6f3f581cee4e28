import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useDiscardGuard } from '../../shared/ui';
import { useImportHomesMutation } from './api';
import { getRefusalMessage, toPreview } from './homeImport';

/**
 * Pasted text, then the server's preview of it, then the import. `preview` outlives
 * `isPreviewOpen`, so that its errors can be read while the text is corrected.
 */
export function useHomeImport() {
  const { t } = useTranslation('homes');
  const [text, setText] = useState('');
  const [preview, setPreview] = useState(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [importHomes, request] = useImportHomesMutation();
  const hasText = text.trim() !== '';
  const discardGuard = useDiscardGuard(hasText);

  async function sendText({ dryRun }) {
    const { data } = await importHomes({ text, dryRun });
    if (!data) {
      return;
    }
    const nextPreview = toPreview(data);
    if (data.applied) {
      showToast({ tone: 'success', message: t('paste.done', { count: nextPreview.changeCount }) });
      discardGuard.leaveScreen();
    } else {
      setPreview(nextPreview);
      setIsPreviewOpen(nextPreview.rows.length > 0);
    }
  }

  function getRequestMessage() {
    if (request.error) {
      return getRefusalMessage(request.error, t);
    }
    return request.data?.rows.length === 0 ? t('paste.noRows') : null;
  }

  function changeText(nextText) {
    request.reset();
    setText(nextText);
    if (nextText === '') setPreview(null);
  }

  function closePreview() {
    request.reset();
    setIsPreviewOpen(false);
  }

  return {
    text,
    hasText,
    preview,
    isPreviewOpen,
    isLoading: request.isLoading,
    errorMessage: getRequestMessage(),
    discardGuard,
    changeText,
    closePreview,
    loadPreview: () => sendText({ dryRun: true }),
    confirmImport: () => sendText({ dryRun: false }),
  };
}
