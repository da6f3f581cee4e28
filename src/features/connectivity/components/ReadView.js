import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../../shared/api/errors';
import { spacing } from '../../../shared/theme';
import { ErrorState } from '../../../shared/ui';
import { refreshRequested } from '../connectivitySlice';

const ICON_BY_STATUS = {
  notCached: WifiSlashIcon,
  forbidden: LockKeyIcon,
  notFound: MagnifyingGlassIcon,
};

/** Renders `children(data)` when `read` has data, and otherwise the state that explains why not. */
export function ReadView({ read, skeleton, notCachedMessage, style, children }) {
  const { t } = useTranslation('connectivity');
  const dispatch = useDispatch();
  const { status, data, error } = read;
  // The screen's other reads usually failed too, so Retry refetches them all.
  const retryReads = () => dispatch(refreshRequested());

  if (status === 'loading') return skeleton;
  if (status === 'error') {
    return <ErrorState message={getErrorMessage(error)} onRetry={retryReads} />;
  }
  if (status in ICON_BY_STATUS) {
    return (
      <ErrorState
        icon={ICON_BY_STATUS[status]}
        title={t(`${status}.title`)}
        message={(status === 'notCached' && notCachedMessage) || t(`${status}.message`)}
        onRetry={status === 'notFound' ? undefined : retryReads}
      />
    );
  }

  const isPrevious = status === 'previous';
  return (
    <View
      aria-busy={isPrevious}
      aria-disabled={isPrevious}
      style={[styles.content, isPrevious && styles.dimmed, style]}
    >
      {children(data)}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  dimmed: { opacity: 0.45, pointerEvents: 'none' },
});
