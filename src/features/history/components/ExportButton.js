import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../shared/ui';
import { useCsvExport } from '../useCsvExport';

/** Downloads `period` as CSV: a home's history, or for the scheme each home's totals. */
export function ExportButton({ source, period, isIconOnly = false }) {
  const { t } = useTranslation('history');
  const { downloadCsv, isLoading } = useCsvExport(source, period);
  const props = {
    icon: DownloadSimpleIcon,
    label: t(`export.${source.scope}`),
    onPress: downloadCsv,
  };

  return isIconOnly ? (
    <IconButton {...props} disabled={isLoading} />
  ) : (
    <Button {...props} variant="secondary" size="medium" loading={isLoading} />
  );
}
