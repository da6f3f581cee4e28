import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../shared/ui';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation('navigation');

  return (
    <Screen width="narrow">
      <EmptyState
        icon={WrenchIcon}
        title={t('recovery.title')}
        message={t('recovery.message')}
        actionLabel={t('recovery.action')}
        actionIcon={ArrowClockwiseIcon}
        onAction={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
