import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { API_URL } from '../shared/config/env';
import { OPERATOR } from '../testing/fixtures';
import { createHistory } from '../testing/historyFixtures';
import { advanceTime, renderWithProviders } from '../testing/renderWithProviders';
import { reply } from '../testing/stubServer';
import { SchemeChartsScreen } from './SchemeChartsScreen';

const EXPORT_LINK = { path: '/exports/download?token=abc', expiresAt: '2026-06-16T11:47:00Z' };

async function downloadCsv(exportResponse) {
  const { server } = await renderWithProviders(<SchemeChartsScreen />, {
    user: OPERATOR,
    responses: { 'GET /scheme/history': createHistory(), 'POST /exports': exportResponse },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Download totals per home (CSV)' }));
  await advanceTime();
  return server;
}

test("exports the period on screen in the operator's language", async () => {
  const server = await downloadCsv(EXPORT_LINK);

  expect(server.getRequests('POST /exports')[0].data).toEqual({
    kind: 'scheme_homes',
    from: '2026-06-01',
    to: '2026-06-30',
    locale: 'en',
  });
});

test('opens the link that the server returns', async () => {
  await downloadCsv(EXPORT_LINK);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `${API_URL}/exports/download?token=abc`,
    '_self',
  );
});

test('reports an export that failed', async () => {
  await downloadCsv(reply(500, { code: 'internal' }));

  expect(
    screen.getByText(/^Could not download the file.*The server has a problem/),
  ).toBeOnTheScreen();
});
