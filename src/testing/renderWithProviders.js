import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { sessionStarted } from '../features/auth/sessionSlice';
import { hideToast } from '../shared/ui';
import { AppProviders } from '../store/AppProviders';
import { createAppStore } from '../store/createAppStore';
import { setAppState } from './device';
import { TENANT } from './fixtures';
import { createStubServer } from './stubServer';

const Stack = createNativeStackNavigator();

/** Runs the promises and timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/**
 * Renders `element` with the real store, restored from the device's storage. `user` signs in
 * first, unless it is null. Pass an earlier `server` to keep its responses and requests.
 */
export async function renderInStore(element, { user = TENANT, responses, server } = {}) {
  const stubServer = server ?? createStubServer({ 'GET /me': user, ...responses });
  let isRunning = true;
  const { store, persistor } = createAppStore({
    httpAdapter: (config) => (isRunning ? stubServer.adapter(config) : new Promise(() => {})),
  });
  hideToast();
  await advanceTime();
  if (user) store.dispatch(sessionStarted({ token: `token-${user.id}`, user }));

  const { unmount } = render(
    <AppProviders store={store} persistor={persistor}>
      {element}
    </AppProviders>,
  );
  // The first pass mounts the screen; the second renders the responses to its requests.
  await advanceTime();
  await advanceTime();

  /** Stops the app as the system would: only what it persisted remains. */
  async function quit() {
    await advanceTime();
    await setAppState('background');
    isRunning = false;
    persistor.pause();
    unmount();
    await setAppState('active');
  }

  return { store, server: stubServer, quit };
}

/** Renders `element` as the only screen, with `params` as its route parameters. */
export function renderWithProviders(element, { params, ...options } = {}) {
  return renderInStore(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test" initialParams={params}>
          {() => element}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
}
