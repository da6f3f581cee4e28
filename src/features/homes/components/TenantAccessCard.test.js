import { fireEvent, screen } from '@testing-library/react-native';

import { OPERATOR } from '../../../testing/fixtures';
import {
  ACTIVE_ACCESS,
  createHome,
  INVITED_ACCESS,
  NO_TENANT_ACCESS,
} from '../../../testing/homes';
import { advanceTime, pressButton, renderWithProviders } from '../../../testing/renderApp';
import { reply } from '../../../testing/stubServer';
import { useHome } from '../hooks';
import { TenantAccessCard } from './TenantAccessCard';

const INVITE = 'POST /homes/home-1/invitations';
const REVOKE = 'DELETE /homes/home-1/tenant';
const VACATED_ACCESS = { ...NO_TENANT_ACCESS, earliestHistoryFrom: '2026-06-17' };

function LoadedCard() {
  const { data: home } = useHome('home-1');
  return home ? <TenantAccessCard home={home} /> : null;
}

async function renderCard(tenantAccess, responses) {
  const { server } = await renderWithProviders(<LoadedCard />, {
    user: OPERATOR,
    responses: {
      'GET /homes/home-1': createHome({ tenantAccess }),
      [INVITE]: {},
      [REVOKE]: reply(204),
      ...responses,
    },
  });
  return server;
}

async function openInvitation(choice) {
  await pressButton('Invite a tenant');
  fireEvent.changeText(screen.getByLabelText('Tenant’s e-mail'), ' new@example.org ');
  if (choice) {
    fireEvent.press(screen.getByRole('radio', { name: choice }));
  }
}

test('shows when a pending invitation expires', async () => {
  await renderCard(INVITED_ACCESS);

  expect(screen.getByText('Sent 14 June, expires in 5 days')).toBeOnTheScreen();
});

test('says that the last invitation expired', async () => {
  await renderCard({ ...INVITED_ACCESS, status: 'none' });

  expect(screen.getByText('The invitation expired before it was accepted')).toBeOnTheScreen();
});

test('marks an expired invitation as Expired', async () => {
  await renderCard({ ...INVITED_ACCESS, status: 'none' });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('sends nothing until staff choose which readings the tenant sees', async () => {
  const server = await renderCard(NO_TENANT_ACCESS);
  await openInvitation();

  await pressButton('Send invitation');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose one/);
  expect(server.getRequests(INVITE)).toEqual([]);
});

test('sends a null historyFrom for a tenant present since the first reading', async () => {
  const server = await renderCard(NO_TENANT_ACCESS);
  await openInvitation(/since the readings began/);

  await pressButton('Send invitation');

  expect(server.getRequests(INVITE)[0].data).toEqual({
    email: 'new@example.org',
    historyFrom: null,
    locale: 'en',
  });
});

test('sends the typed move-in date', async () => {
  const server = await renderCard(NO_TENANT_ACCESS);
  await openInvitation(/Moved in on/);
  fireEvent.changeText(screen.getByLabelText('Move-in date'), '01/05/2026');

  await pressButton('Send invitation');

  expect(server.getRequests(INVITE)[0].data.historyFrom).toBe('2026-05-01');
});

test('sends the chosen mail language', async () => {
  const server = await renderCard(NO_TENANT_ACCESS);
  await openInvitation(/Moved in on/);
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  await pressButton('Send invitation');

  expect(server.getRequests(INVITE)[0].data.locale).toBe('fr');
});

test('refuses a move-in date within the former tenancy', async () => {
  await renderCard(VACATED_ACCESS);
  await openInvitation(/Moved in on/);
  fireEvent.changeText(screen.getByLabelText('Move-in date'), '16/06/2026');

  await pressButton('Send invitation');

  expect(screen.getByRole('alert')).toHaveTextContent(/17 June 2026 or later/);
});

test('does not offer the full history after a former tenant', async () => {
  await renderCard(VACATED_ACCESS);

  await openInvitation();

  expect(screen.queryByRole('radio', { name: /since the readings began/ })).toBeNull();
});

test('invites the same address again without asking for a date', async () => {
  const server = await renderCard({ ...INVITED_ACCESS, historyFrom: '2026-05-01' });
  await pressButton('Invite again');

  await pressButton('Send invitation');

  expect(server.getRequests(INVITE)[0].data).toEqual({
    email: 'tenant@example.org',
    historyFrom: null,
    locale: 'en',
  });
});

test.each([
  ['email_is_operator', /belongs to a member of staff/],
  ['email_has_home', /tenant of another home/],
])('shows the refusal %s on the e-mail field', async (code, expectedMessage) => {
  await renderCard(NO_TENANT_ACCESS, { [INVITE]: reply(409, { code }) });
  await openInvitation(/Moved in on/);

  await pressButton('Send invitation');

  expect(screen.getByLabelText('Tenant’s e-mail').props.accessibilityHint).toMatch(expectedMessage);
});

test('says that nobody was invited when the mail cannot be sent', async () => {
  await renderCard(NO_TENANT_ACCESS, { [INVITE]: reply(503, { code: 'mail_unavailable' }) });
  await openInvitation(/Moved in on/);

  await pressButton('Send invitation');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be sent, so nobody was invited/);
});

test('asks for confirmation before revoking a tenant', async () => {
  const server = await renderCard(ACTIVE_ACCESS);

  await pressButton('Revoke');

  expect(screen.getByRole('heading', { name: 'Revoke this tenant’s access?' })).toBeOnTheScreen();
  expect(server.getRequests(REVOKE)).toEqual([]);
});

test('revokes a tenant after the confirmation', async () => {
  const server = await renderCard(ACTIVE_ACCESS);
  await pressButton('Revoke');

  await pressButton('Revoke access');

  expect(server.getRequests(REVOKE)).toHaveLength(1);
});

test('Change tenant opens an empty invitation once the tenant is revoked', async () => {
  const server = await renderCard(ACTIVE_ACCESS);
  await pressButton('Change tenant');
  server.respond({ 'GET /homes/home-1': createHome({ tenantAccess: VACATED_ACCESS }) });

  await pressButton('Revoke and continue');
  await advanceTime();

  expect(screen.getByLabelText('Tenant’s e-mail')).toHaveDisplayValue('');
});
