import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/ui';

/** `reason` is 'search' or 'filter'. `onShowAll` clears both. */
export function NoMatchingHome({ reason = 'search', onShowAll }) {
  const { t } = useTranslation('homes');

  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('noMatch.title')}
      message={t(`noMatch.${reason}`)}
      actionLabel={t('noMatch.action')}
      onAction={onShowAll}
    />
  );
}
