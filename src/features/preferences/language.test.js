import { act, fireEvent, screen } from '@testing-library/react-native';

import { setAppState, setDeviceOnline } from '../../testing/device';
import { TENANT } from '../../testing/fixtures';
import { advanceTime, renderApp } from '../../testing/renderApp';
import { reply } from '../../testing/stubServer';
import { sessionEnded, sessionStarted } from '../auth/sessionSlice';

/** Opens Settings on an English device, against a server that stores the account's language. */
async function openSettings(userChanges) {
  const account = { ...TENANT, ...userChanges };
  const app = await renderApp({
    path: 'settings',
    user: { ...account },
    responses: {
      'GET /me': () => account,
      'PATCH /me': ({ data }) =>
        Object.assign(account, { locale: data.locale, isLocaleChosen: !data.isDeviceLocale }),
    },
  });
  return { ...app, account };
}

async function chooseLanguage(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

async function dispatchAction({ store }, action) {
  await act(async () => store.dispatch(action));
  await advanceTime();
}

const getHeading = (name) => screen.getByRole('heading', { name });

describe('an account that never chose a language', () => {
  test('follows the device', async () => {
    await openSettings({ locale: 'fr' });

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('gets its mail in the device’s language', async () => {
    const { account } = await openSettings({ locale: 'fr' });

    expect(account).toMatchObject({ locale: 'en', isLocaleChosen: false });
  });

  test('does not inherit the choice of the device’s previous user', async () => {
    const app = await openSettings();
    await setDeviceOnline(false);
    await chooseLanguage('Français');
    await dispatchAction(app, sessionEnded({ reason: 'expired' }));

    await dispatchAction(app, sessionStarted({ token: 'other', user: { ...TENANT, id: 'other' } }));

    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});

describe('a chosen language', () => {
  test('applies to the interface', async () => {
    await openSettings();

    await chooseLanguage('Français');

    expect(getHeading('Réglages')).toBeOnTheScreen();
  });

  test('is saved to the account', async () => {
    const { account } = await openSettings();

    await chooseLanguage('Français');

    expect(account).toMatchObject({ locale: 'fr', isLocaleChosen: true });
  });

  test('applies at sign-in on another device', async () => {
    await openSettings({ locale: 'fr', isLocaleChosen: true });

    expect(getHeading('Réglages')).toBeOnTheScreen();
  });

  test('gives way to a later choice on another device', async () => {
    const { account } = await openSettings();
    await chooseLanguage('Français');
    account.locale = 'en';

    await setAppState('active');
    await advanceTime();

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('is not undone by an older /me response', async () => {
    const { server } = await openSettings();
    server.respond({
      'GET /me': () => new Promise((resolve) => setTimeout(resolve, 5000, TENANT)),
    });
    await setAppState('active');
    await chooseLanguage('Français');

    await advanceTime(5000);

    expect(getHeading('Réglages')).toBeOnTheScreen();
  });

  test('outlives a session that expired before it was saved', async () => {
    const app = await openSettings();
    app.server.respond({ 'PATCH /me': reply(401) });
    await chooseLanguage('Français');
    app.server.respond({ 'PATCH /me': reply(500) });

    await dispatchAction(app, sessionStarted({ token: 'next', user: TENANT }));

    expect(getHeading('Réglages')).toBeOnTheScreen();
  });

  test('is sent again after a 500', async () => {
    const { server } = await openSettings();
    server.respond({ 'PATCH /me': reply(500) });
    await chooseLanguage('Français');

    await advanceTime(15_000);

    expect(server.getRequests('PATCH /me')).toHaveLength(2);
  });
});

describe('a language chosen offline', () => {
  async function chooseOfflineAndRestart() {
    const app = await openSettings();
    await setDeviceOnline(false);
    await chooseLanguage('Français');
    await app.restart();
    return app;
  }

  test('applies after a restart', async () => {
    await chooseOfflineAndRestart();

    expect(getHeading('Réglages')).toBeOnTheScreen();
  });

  test('reaches the account on reconnect', async () => {
    const { account } = await chooseOfflineAndRestart();

    await setDeviceOnline(true);
    await advanceTime();

    expect(account.locale).toBe('fr');
  });
});
