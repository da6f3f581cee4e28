import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { getPeriodLevel } from '../../entities/period';
import { getErrorMessage } from '../../shared/api/errors';
import { API_URL } from '../../shared/config/env';
import { showToast } from '../../shared/ui';
import { useCreateExportMutation } from './api';

function getExportContent(source, period) {
  if (source.scope !== 'home') {
    return { kind: 'scheme_homes' };
  }
  // The file has the finer levels of the wide layout on every device.
  return { kind: 'home_history', homeId: source.id, level: getPeriodLevel(period, true) };
}

/** Downloads a home's history, or the per-home totals of the scheme, as CSV. */
export function useCsvExport(source, period) {
  const { t, i18n } = useTranslation('history');
  const [createExport, { isLoading }] = useCreateExportMutation();

  async function downloadCsv() {
    try {
      const { path } = await createExport({
        ...getExportContent(source, period),
        from: period.from,
        to: period.to,
        locale: i18n.language,
      }).unwrap();
      // Browsers block a new tab that opens after a request. Phones ignore the target.
      await Linking.openURL(`${API_URL}${path}`, '_self');
    } catch (error) {
      showToast({
        tone: 'error',
        message: `${t('export.failed')} ${getErrorMessage(error)}`,
        actionLabel: t('export.retry'),
        onAction: downloadCsv,
      });
    }
  }

  return { downloadCsv, isLoading };
}
