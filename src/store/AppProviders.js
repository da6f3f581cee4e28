import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { AppState, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useCurrentUserSync } from '../features/auth/sessionHooks';
import { startConnectivityMonitor } from '../features/connectivity/connectivityMonitor';
import { LiveConnection } from '../features/live/components/LiveConnection';
import { useLanguage, usePreferences } from '../features/preferences/hooks';
import { i18n } from '../shared/i18n';
import { createStyles, ThemeProvider, useTheme } from '../shared/theme';
import { ToastHost } from '../shared/ui';

/** Renders `children` once the persisted state is restored; `onLayout` fires when they are drawn. */
export function AppProviders({ store, persistor, onLayout, children }) {
  // The system may stop a hidden app before a throttled write runs.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') persistor.flush();
    });
    return () => subscription.remove();
  }, [persistor]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <RestoredApp>
          <Page onLayout={onLayout}>{children}</Page>
        </RestoredApp>
      </PersistGate>
    </Provider>
  );
}

function RestoredApp({ children }) {
  const dispatch = useDispatch();
  const { language } = useLanguage();
  const { theme } = usePreferences();

  useCurrentUserSync();
  useEffect(() => startConnectivityMonitor(dispatch), [dispatch]);
  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);

  return (
    <ThemeProvider preference={theme}>
      <LiveConnection />
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </ThemeProvider>
  );
}

function Page({ onLayout, children }) {
  const { isDark } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.page} onLayout={onLayout}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
      <ToastHost />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
