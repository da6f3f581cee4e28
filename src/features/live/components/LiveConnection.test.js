import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { setAppState, setDeviceOnline } from '../../../testing/device';
import { TENANT } from '../../../testing/fixtures';
import { createSnapshot, renderHomeNow } from '../../../testing/homeNow';
import { advanceTime, pressButton } from '../../../testing/renderApp';
import { reply } from '../../../testing/stubServer';
import { StubWebSocket } from '../../../testing/StubWebSocket';

const getOpenSockets = () => StubWebSocket.instances.filter((socket) => !socket.isClosed);

async function streamSnapshot(values) {
  await advanceTime(5000);
  await act(async () => getOpenSockets()[0].receive(createSnapshot(values)));
  await advanceTime();
}

async function dropSocket(code) {
  await act(async () => getOpenSockets()[0].drop(code));
  await advanceTime();
  await advanceTime();
}

test('updates Home Now with each streamed snapshot', async () => {
  await renderHomeNow();

  await streamSnapshot({ pvW: 1200 });
  await streamSnapshot({ pvW: 1900 });

  expect(screen.getByRole('button', { name: 'Solar 1.9 kW' })).toBeOnTheScreen();
});

test('does not write to storage for each snapshot', async () => {
  await renderHomeNow();
  await streamSnapshot({ pvW: 1200 });
  // The first snapshot is cached, by a throttled write.
  await advanceTime(1000);
  AsyncStorage.setItem.mockClear();

  await streamSnapshot({ pvW: 1300 });
  await streamSnapshot({ pvW: 1400 });

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('caches a streamed snapshot each minute for offline use', async () => {
  const app = await renderHomeNow();
  await streamSnapshot({ pvW: 1200 });
  await advanceTime(60_000);
  await streamSnapshot({ pvW: 1900 });
  await setDeviceOnline(false);

  await app.restart();

  expect(screen.getByRole('button', { name: 'Solar 1.9 kW' })).toBeOnTheScreen();
});

test('keeps one socket across screens', async () => {
  await renderHomeNow();

  await pressButton(/^Appliances/);

  expect(StubWebSocket.instances).toHaveLength(1);
});

test('closes the socket in the background', async () => {
  await renderHomeNow();
  getOpenSockets()[0].open();

  await setAppState('background');

  expect(getOpenSockets()).toHaveLength(0);
});

test('reopens the socket in the foreground', async () => {
  await renderHomeNow();
  getOpenSockets()[0].open();
  await setAppState('background');

  await setAppState('active');
  await advanceTime();

  expect(getOpenSockets()).toHaveLength(1);
});

test('falls back to GET when the socket drops', async () => {
  const { server } = await renderHomeNow();
  server.respond({ 'GET /homes/home-1/live': createSnapshot({ pvW: 1900 }) });

  await dropSocket(1006);

  expect(screen.getByRole('button', { name: 'Solar 1.9 kW' })).toBeOnTheScreen();
});

test('shows the home as not linked after close code 4403', async () => {
  const { server } = await renderHomeNow();
  server.respond({ 'GET /me': { ...TENANT, homeId: null, home: null } });

  await dropSocket(4403);

  expect(screen.getByText(/^Your home is not linked yet/)).toBeOnTheScreen();
});

test('returns to Sign-in after close code 4401', async () => {
  const { server } = await renderHomeNow();
  server.respond({ 'GET /me': reply(401, { code: 'unauthorized' }) });

  await dropSocket(4401);

  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
