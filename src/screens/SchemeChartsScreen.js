import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../features/connectivity/components/OfflineBanner';
import { ExportButton } from '../features/history/components/ExportButton';
import { HistoryReport } from '../features/history/components/HistoryReport';
import { PeriodSelector } from '../features/history/components/PeriodSelector';
import { useHistory } from '../features/history/useHistory';
import { usePeriod } from '../features/history/usePeriod';
import { SCHEME_SOURCE } from '../features/scheme/hooks';
import { useIsExtraWide } from '../shared/theme';
import { Screen } from '../shared/ui';

export function SchemeChartsScreen({ navigation }) {
  const { t } = useTranslation('history');
  // Beside the sidebar, a narrower header has no room for both the title and the selector.
  const isExtraWide = useIsExtraWide();
  const periodState = usePeriod('month');
  const read = useHistory(SCHEME_SOURCE, periodState.period);
  const selector = <PeriodSelector {...periodState} isInline={isExtraWide} />;

  return (
    <Screen
      title={t('schemeTitle')}
      width="full"
      onBack={() => navigation.goBack()}
      actions={
        <>
          {isExtraWide && selector}
          <ExportButton source={SCHEME_SOURCE} period={periodState.period} isIconOnly />
        </>
      }
      onRefresh={read.refetch}
    >
      <OfflineBanner reads={[read]} />
      {!isExtraWide && selector}
      <HistoryReport read={read} audience="operator" onDrillDown={periodState.drillDown} />
    </Screen>
  );
}
