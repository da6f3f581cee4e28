import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { baseApi } from '../../shared/api/baseApi';
import { Button, showToast, Text } from '../../shared/ui';
import { setAppState, setDeviceOnline, setServerReachable } from '../../testing/device';
import { advanceTime, pressButton, renderWithProviders } from '../../testing/renderWithProviders';
import { reply, TIMEOUT } from '../../testing/stubServer';
import { OfflineBanner } from './components/OfflineBanner';
import { ReadView } from './components/ReadView';
import { useRead } from './hooks';
import { SILENT_REVALIDATION } from './readState';

const TOAST = 'Could not load the latest data.';

const { useGetReportQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query({ query: (month) => ({ url: `/reports/${month}` }) }),
  }),
});

function Report({ queryOptions }) {
  const [month, setMonth] = useState('june');
  const read = useRead(useGetReportQuery(month, queryOptions));

  return (
    <>
      <Button label="May" onPress={() => setMonth('may')} />
      <Button label="April" onPress={() => setMonth('april')} />
      <Button label="Refresh" onPress={read.refetch} />
      <OfflineBanner reads={[read]} />
      <ReadView read={read} skeleton={<Text>Loading</Text>}>
        {({ title }) => <Text>{title}</Text>}
      </ReadView>
    </>
  );
}

function renderReport(responses, queryOptions) {
  return renderWithProviders(<Report queryOptions={queryOptions} />, {
    responses: {
      'GET /reports/june': { title: 'June figures' },
      'GET /reports/may': { title: 'May figures' },
      'GET /reports/april': { title: 'April figures' },
      ...responses,
    },
  });
}

function delayResponse(response, delayMs) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, response));
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime();
}

describe('loading', () => {
  test('keeps the content mounted while a silently revalidated read changes argument', async () => {
    await renderReport({}, SILENT_REVALIDATION);
    const content = screen.getByText('June figures');

    await pressButton('May');

    expect(content).toBeOnTheScreen();
  });

  test('shows the skeleton until the first response', async () => {
    await renderReport({ 'GET /reports/june': delayResponse({}, 5000) });

    expect(screen.getByText('Loading')).toBeOnTheScreen();
  });

  test('keeps the previous data while another argument loads', async () => {
    await renderReport({ 'GET /reports/may': delayResponse({}, 5000) });

    await pressButton('May');

    expect(screen.getByText('June figures')).toBeOnTheScreen();
  });

  test('ignores a slow response to an earlier argument', async () => {
    await renderReport({ 'GET /reports/may': delayResponse({ title: 'May figures' }, 5000) });
    await pressButton('May');
    await pressButton('April');

    await advanceTime(5000);

    expect(screen.getByText('April figures')).toBeOnTheScreen();
  });

  test('refetches on return to the foreground', async () => {
    const { server } = await renderReport();
    server.respond({ 'GET /reports/june': { title: 'Corrected figures' } });

    await returnToForeground();

    expect(screen.getByText('Corrected figures')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('dates the cached data by its last load', async () => {
    await renderReport();
    await advanceTime(10 * 60_000);

    await setDeviceOnline(false);

    expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
  });

  test('counts an unreachable server on a working network as offline', async () => {
    await renderReport();

    await setServerReachable(false);

    expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
  });

  test('never shows another argument’s data for one that is not cached', async () => {
    await renderReport();
    await setDeviceOnline(false);

    await pressButton('May');

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
    expect(screen.queryByText('June figures')).toBeNull();
  });

  test('keeps hidden reads cached across a return to the foreground', async () => {
    await renderReport();
    await pressButton('May');
    await pressButton('April');
    await returnToForeground();
    await setDeviceOnline(false);

    await pressButton('May');

    expect(screen.getByText('May figures')).toBeOnTheScreen();
  });

  test('shows no toast while the device has no network', async () => {
    await renderReport();
    await setDeviceOnline(false);

    await pressButton('May');

    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('loads the missing data on reconnect', async () => {
    await renderReport();
    await setDeviceOnline(false);
    await pressButton('May');

    await setDeviceOnline(true);
    await advanceTime();

    expect(screen.getByText('May figures')).toBeOnTheScreen();
  });
});

describe('server failures', () => {
  test.each([
    ['a 500', reply(500, { code: 'internal' })],
    ['a proxy’s error page', reply(502, '<html>Bad Gateway</html>')],
    ['a timeout', TIMEOUT],
  ])('falls back to the cache with a retry toast after %s', async (_, response) => {
    const { server } = await renderReport();
    server.respond({ 'GET /reports/june': response });

    await returnToForeground();

    expect(screen.getByText('June figures')).toBeOnTheScreen();
    expect(screen.getByText('Offline, data from 13:42')).toBeOnTheScreen();
    expect(screen.getByText(TOAST)).toBeOnTheScreen();
  });

  test('explains a 500 when nothing is cached', async () => {
    await renderReport({ 'GET /reports/june': reply(500, { code: 'internal' }) });

    expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
  });

  test('refetches when the toast’s Retry is pressed', async () => {
    const { server } = await renderReport({ 'GET /me': reply(500) });
    server.respond({ 'GET /reports/june': { title: 'Corrected figures' } });

    await pressButton('Retry');

    expect(screen.getByText('Corrected figures')).toBeOnTheScreen();
  });

  test('hides the toast after the error state’s Retry succeeds', async () => {
    const { server } = await renderReport({ 'GET /reports/june': reply(500) });
    server.respond({ 'GET /reports/june': { title: 'June figures' } });

    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
    await advanceTime();

    expect(screen.getByText('June figures')).toBeOnTheScreen();
    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('hides the toast when the failed read succeeds by itself', async () => {
    const { server } = await renderReport({ 'GET /reports/june': reply(500) });
    server.respond({ 'GET /reports/june': { title: 'June figures' } });

    await pressButton('Refresh');

    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('hides the toast when the session ends', async () => {
    const { server } = await renderReport({ 'GET /me': reply(500) });
    server.respond({ 'GET /reports/june': reply(401) });

    await pressButton('Refresh');

    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('leaves an unrelated toast after a recovery', async () => {
    const { server } = await renderReport({ 'GET /reports/june': reply(500) });
    server.respond({ 'GET /reports/june': { title: 'June figures' } });
    await act(async () => showToast({ message: 'Saved' }));

    await returnToForeground();

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('shows one toast for requests that fail at different times', async () => {
    await renderReport({
      'GET /me': reply(500),
      'GET /reports/june': delayResponse(reply(500), 13_000),
    });

    await advanceTime(14_000);

    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('shows the toast again when a retry fails', async () => {
    await renderReport({ 'GET /me': reply(500) });

    await pressButton('Retry');

    expect(screen.getByText(TOAST)).toBeOnTheScreen();
  });

  test('replaces cached data with "Not allowed" after a 403', async () => {
    const { server } = await renderReport();
    server.respond({ 'GET /reports/june': reply(403, { code: 'forbidden' }) });

    await returnToForeground();

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    expect(screen.queryByText('June figures')).toBeNull();
  });
});
