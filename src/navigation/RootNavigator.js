import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useCurrentUser } from '../features/auth/sessionHooks';
import { selectEndReason, selectToken } from '../features/auth/sessionSlice';
import { RangeSheetHost } from '../features/history/components/RangeSheetHost';
import { baseApi } from '../shared/api/baseApi';
import { useIsWide, useTheme } from '../shared/theme';
import {
  createLinking,
  FIRST_SCREEN_BY_ROLE,
  getRoutesForRole,
  getStateAfterSessionChange,
} from './linking';
import { OperatorSidebar } from './OperatorSidebar';
import { RecoveryScreen } from './RecoveryScreen';

const Stack = createNativeStackNavigator();

// A full-screen Back gesture would capture the hold-and-slide that reads a chart.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · Voisol` : 'Voisol'),
};

function renderScreenLayout({ children }) {
  return <RangeSheetHost>{children}</RangeSheetHost>;
}

function useNavigationTheme() {
  const { isDark, colors } = useTheme();

  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [isDark, colors]);
}

export function RootNavigator() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const endReason = useSelector(selectEndReason);
  const role = useCurrentUser()?.role ?? 'guest';
  const theme = useNavigationTheme();
  const isWide = useIsWide();
  const navigationRef = useNavigationContainerRef();
  const linking = useMemo(() => createLinking(role), [role]);
  const [lastRoute, setLastRoute] = useState(null);

  function trackRoute() {
    setLastRoute(navigationRef.getCurrentRoute());
  }

  // The screen's parameters or a cached read may have caused the error, so neither is reused.
  function resetAfterError() {
    dispatch(baseApi.util.resetApiState());
    setLastRoute({ name: FIRST_SCREEN_BY_ROLE[role] });
  }

  // The key gives each session a new container, so no screen state passes to the next user.
  // The first container has no `initialState` and opens the launch URL.
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={resetAfterError}>
      <NavigationContainer
        key={token}
        ref={navigationRef}
        initialState={
          lastRoute ? getStateAfterSessionChange({ lastRoute, role, endReason }) : undefined
        }
        linking={linking}
        theme={theme}
        documentTitle={documentTitle}
        onReady={trackRoute}
        onStateChange={trackRoute}
      >
        <View style={styles.layout}>
          {role === 'operator' && isWide && (
            <OperatorSidebar routeName={lastRoute?.name} navigationRef={navigationRef} />
          )}
          <View style={styles.stack}>
            <RoleStack role={role} />
          </View>
        </View>
      </NavigationContainer>
    </ErrorBoundary>
  );
}

// Memoised because `lastRoute` re-renders the parent after every navigation.
const RoleStack = memo(function RoleStack({ role }) {
  const { t } = useTranslation('navigation');

  return (
    <Stack.Navigator
      initialRouteName={FIRST_SCREEN_BY_ROLE[role]}
      screenOptions={screenOptions}
      screenLayout={renderScreenLayout}
    >
      {getRoutesForRole(role).map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title: t(name) }} />
      ))}
    </Stack.Navigator>
  );
});

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
});
