import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { WashingMachineIcon } from 'phosphor-react-native/src/icons/WashingMachine';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/ui';

export function NoAppliances({ onAdd }) {
  const { t } = useTranslation('appliances');

  return (
    <EmptyState
      icon={WashingMachineIcon}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('add')}
      actionIcon={PlusIcon}
      onAction={onAdd}
    />
  );
}
