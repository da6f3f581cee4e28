import { useTranslation } from 'react-i18next';

import { ReadView } from '../../connectivity/components/ReadView';
import { HistoryEmptyState } from './HistoryEmptyState';

/** Calls `children` with a history that has readings, and draws every other state of `read`. */
export function HistoryView({ read, audience, skeleton, children }) {
  const { t } = useTranslation('history');

  return (
    <ReadView read={read} skeleton={skeleton} notCachedMessage={t('notCached')}>
      {(history) =>
        history.totals.energy ? (
          children(history)
        ) : (
          <HistoryEmptyState totals={history.totals} audience={audience} />
        )
      }
    </ReadView>
  );
}
