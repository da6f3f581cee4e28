import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ExportButton } from '../features/history/components/ExportButton';
import { HistoryReport } from '../features/history/components/HistoryReport';
import { PeriodSelector } from '../features/history/components/PeriodSelector';
import { useHistory } from '../features/history/useHistory';
import { usePeriod } from '../features/history/usePeriod';
import { SCHEME_SOURCE } from '../features/scheme/hooks';
import { useIsWide } from '../shared/theme';
import { Screen } from '../shared/ui';

export function SchemeChartsScreen({ navigation }) {
  const { t } = useTranslation('history');
  const isWide = useIsWide();
  const periodState = usePeriod('month');
  const read = useHistory(SCHEME_SOURCE, periodState.period);
  const selector = <PeriodSelector {...periodState} isInline={isWide} />;

  return (
    <Screen
      title={t('schemeTitle')}
      width="full"
      onBack={() => navigation.goBack()}
      actions={
        <>
          {isWide && selector}
          <ExportButton source={SCHEME_SOURCE} period={periodState.period} isIconOnly />
        </>
      }
      onRefresh={read.refetch}
    >
      <OfflineBanner reads={[read]} />
      {!isWide && selector}
      <HistoryReport read={read} audience="operator" onDrillDown={periodState.drillDown} />
    </Screen>
  );
}
