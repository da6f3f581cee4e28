import { createLinking, getStateAfterSessionChange } from './linking';

function getRouteNames(role, path) {
  return createLinking(role)
    .getStateFromPath(path)
    .routes.map(({ name }) => name);
}

test.each([
  ['guest', '/app/', ['SignIn']],
  ['tenant', '/app/', ['HomeNow']],
  ['operator', '/app/', ['Overview']],
  ['tenant', '/app/history', ['HomeNow', 'History']],
  ['tenant', '/app/sign-in', ['HomeNow']],
  ['tenant', '/app/overview/charts', ['HomeNow']],
  ['operator', '/app/appliances', ['Overview']],
  ['tenant', '/app/no-such-page', ['HomeNow']],
  ['guest', '/app/accept-invite?token=abc', ['SignIn', 'AcceptInvite']],
  ['operator', '/app/reset-password?token=abc', ['Overview', 'ResetPassword']],
])('for a %s, %s opens %j', (role, path, expectedNames) => {
  expect(getRouteNames(role, path)).toEqual(expectedNames);
});

test('a guest’s link to a private screen opens with its parameters after sign-in', () => {
  const [lastRoute] = createLinking('guest').getStateFromPath('/app/history?period=year').routes;

  const { routes } = getStateAfterSessionChange({ lastRoute, role: 'tenant' });

  expect(routes).toEqual([{ name: 'HomeNow' }, { name: 'History', params: { period: 'year' } }]);
});

test('a next parameter that names another site is ignored', () => {
  const lastRoute = { name: 'SignIn', params: { next: 'https://example.org/app/history' } };

  expect(getStateAfterSessionChange({ lastRoute, role: 'tenant' }).routes).toEqual([
    { name: 'HomeNow' },
  ]);
});

test.each([
  ['expired', { next: '/app/settings' }],
  ['signedOut', undefined],
])('when a session is %s on Settings, Sign-in has the parameters %j', (endReason, params) => {
  const state = getStateAfterSessionChange({
    lastRoute: { name: 'Settings' },
    role: 'guest',
    endReason,
  });

  expect(state.routes).toEqual([{ name: 'SignIn', params }]);
});
