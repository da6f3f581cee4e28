import { Linking } from 'react-native';

import { RootNavigator } from '../navigation/RootNavigator';
import { renderInStore } from './renderWithProviders';

export { advanceTime, pressButton, pressControl, renderWithProviders } from './renderWithProviders';

/** Starts the whole app at `path`, which is relative to /app/. See `renderInStore` for the rest. */
export async function renderApp({ path = '', ...options } = {}) {
  Linking.getInitialURL.mockResolvedValue(`voisol://app/${path}`);
  const app = await renderInStore(<RootNavigator />, options);

  /** A cold start, with the session, cache and queue that the app persisted. */
  async function restart(restartPath = path) {
    await app.quit();
    return renderApp({ path: restartPath, user: null, server: app.server });
  }

  return { ...app, restart };
}
