import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../shared/api/errors';
import { showToast, useDiscardGuard } from '../../shared/ui';
import { useImportHomesMutation } from './api';

function toPreview({ rows, newGroupNames }) {
  const countRows = (action) => rows.filter((row) => row.action === action).length;
  const counts = {
    error: countRows('error'),
    create: countRows('create'),
    update: countRows('update'),
    unchanged: countRows('unchanged'),
  };

  return {
    rows: [
      ...rows.filter((row) => row.action === 'error'),
      ...rows.filter((row) => row.action !== 'error'),
    ],
    counts,
    changeCount: counts.create + counts.update,
    newGroupNames,
  };
}

/** `fields` of an `invalid_file` error maps the file, or each faulty column, to a reason code. */
function getRefusalMessage(error, t) {
  const fields = error.fields ?? {};
  const [reason = error.code] = Object.values(fields);
  const columns = Object.keys(fields)
    .filter((name) => fields[name] === reason)
    .map((name) => t(`fields.${name}`))
    .join(', ');

  return t(`paste.refusals.${reason}`, { columns, defaultValue: getErrorMessage(error) });
}

/** Pasted text, then the server's preview of it (rows with errors first), then the import. */
export function useHomeImport() {
  const { t } = useTranslation('homes');
  const [text, setText] = useState('');
  const [preview, setPreview] = useState(null);
  const [importHomes, { isLoading, error, reset }] = useImportHomesMutation();
  const hasText = text.trim() !== '';
  const discardGuard = useDiscardGuard(hasText);

  const sendText = async (dryRun) => {
    const { data } = await importHomes({ text, dryRun });
    if (data?.applied) {
      const count = toPreview(data).changeCount;
      showToast({ tone: 'success', message: t('paste.done', { count }) });
      discardGuard.leaveScreen();
    } else if (data) {
      setPreview(toPreview(data));
    }
  };

  return {
    text,
    hasText,
    preview,
    isLoading,
    errorMessage: error && getRefusalMessage(error, t),
    discardGuard,
    changeText: (nextText) => {
      reset();
      setText(nextText);
    },
    loadPreview: () => sendText(true),
    confirmImport: () => sendText(false),
    closePreview: () => {
      reset();
      setPreview(null);
    },
  };
}
