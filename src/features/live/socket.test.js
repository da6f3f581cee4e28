import { StubWebSocket } from '../../testing/StubWebSocket';
import { openLiveSocket } from './socket';

function openSocket() {
  const callbacks = { onSnapshot: jest.fn(), onInterrupted: jest.fn(), onRefused: jest.fn() };
  const close = openLiveSocket({ homeId: 'home-1', token: 'session-token', ...callbacks });
  return { close, ...callbacks };
}

const getLatestSocket = () => StubWebSocket.instances.at(-1);

/** Drops the connection and returns the time until the next attempt. */
function measureRetryDelayMs() {
  const droppedAt = Date.now();
  getLatestSocket().drop();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => Math.random.mockRestore());

test('keeps the token out of the URL', () => {
  openSocket();

  expect(getLatestSocket().url).toBe('wss://voisol.example.org/homes/home-1/live');
});

test('sends the token as the first message', () => {
  openSocket();

  getLatestSocket().open();

  expect(getLatestSocket().sentMessages).toEqual([{ token: 'session-token' }]);
});

test('doubles the retry delay up to 30 seconds', () => {
  openSocket();

  const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
});

test('resets the retry delay after a message', () => {
  openSocket();
  measureRetryDelayMs();

  getLatestSocket().receive(null);

  expect(measureRetryDelayMs()).toBe(1000);
});

test.each([4401, 4403])('does not reconnect after close code %i', (code) => {
  openSocket();

  getLatestSocket().drop(code);
  jest.advanceTimersByTime(60_000);

  expect(StubWebSocket.instances).toHaveLength(1);
});

test('cancels a pending retry when closed', () => {
  const { close } = openSocket();
  getLatestSocket().drop();

  close();
  jest.advanceTimersByTime(60_000);

  expect(StubWebSocket.instances).toHaveLength(1);
});

test('closes an open socket at once', () => {
  const { close } = openSocket();
  getLatestSocket().open();

  close();

  expect(getLatestSocket().isClosed).toBe(true);
});

test('does not interrupt the handshake when closed while connecting', () => {
  const { close } = openSocket();

  close();

  expect(getLatestSocket().isClosed).toBe(false);
});

test('closes after the handshake, without sending the token, when closed while connecting', () => {
  const { close } = openSocket();
  close();

  getLatestSocket().open();

  expect(getLatestSocket()).toMatchObject({ isClosed: true, sentMessages: [] });
});
