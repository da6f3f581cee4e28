import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing, useIsWide, useTheme } from '../theme';
import { Text } from './Text';
import { getToastState, hideToast, subscribeToToastState } from './toastStore';
import { Touchable } from './Touchable';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 12000;
const TONES = {
  error: { Icon: WarningCircleIcon, iconColor: 'inverseDanger' },
  success: { Icon: CheckCircleIcon, iconColor: 'inverseSuccess' },
  info: { Icon: InfoIcon, iconColor: 'inverseLink' },
};

export function ToastHost() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { toast, footerHeight } = useSyncExternalStore(subscribeToToastState, getToastState);

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }

  const { Icon, iconColor } = TONES[toast.tone ?? 'info'];
  const runAction = () => {
    hideToast();
    toast.onAction();
  };

  return (
    <View
      style={[
        styles.host,
        isWide && styles.wideHost,
        { bottom: Math.max(footerHeight, insets.bottom) + spacing.lg },
      ]}
    >
      <View style={styles.toast}>
        <Icon aria-hidden size={22} weight="fill" color={colors[iconColor]} />
        <Text role="alert" color="onInverse" style={styles.message}>
          {toast.message}
        </Text>
        {toast.onAction ? (
          <Touchable onPress={runAction} style={styles.action}>
            <Text weight="bold" color="inverseLink" style={styles.actionLabel}>
              {toast.actionLabel}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  wideHost: { right: spacing.xl, alignItems: 'flex-end' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: 14,
    backgroundColor: colors.inverse,
    ...shadows.floating,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: 15, fontSize: 14 },
  action: { justifyContent: 'center', minWidth: 44 },
  actionLabel: { fontSize: 14, textAlign: 'right' },
}));
