import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../../shared/ui';

/** A period without any reading: either readings were due and are missing, or none was due. */
export function HistoryEmptyState({ totals, audience }) {
  const { t } = useTranslation('history');
  const isGap = totals.missingIntervalCount > 0;

  return (
    <Card>
      <EmptyState
        icon={isGap ? PlugsIcon : ChartBarIcon}
        title={t('empty.title')}
        message={t(isGap ? `empty.gap.${audience}` : 'empty.nothingDue')}
      />
    </Card>
  );
}
