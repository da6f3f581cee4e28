import { getPathFromState, getStateFromPath } from '@react-navigation/native';

import { API_URL } from '../shared/config/env';
import { ROUTES } from './routes';

const ACCESS_BY_ROLE = {
  guest: ['guest', 'public'],
  tenant: ['tenant', 'user', 'public'],
  operator: ['operator', 'user', 'public'],
};

export const FIRST_SCREEN_BY_ROLE = { guest: 'SignIn', tenant: 'HomeNow', operator: 'Overview' };

const config = {
  path: 'app',
  screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])),
};

export function getRoutesForRole(role) {
  return ROUTES.filter(({ access }) => ACCESS_BY_ROLE[role].includes(access));
}

function getRouteFromPath(path) {
  const route = getStateFromPath(path, config)?.routes[0];
  return route && { name: route.name, params: route.params };
}

/**
 * Returns the stack that shows `route` to `role`, with the role's first screen beneath it. A guest
 * who asks for a private screen gets Sign-in, whose `next` parameter holds the path to open after.
 */
function getStackState(route, role) {
  const firstRoute = { name: FIRST_SCREEN_BY_ROLE[role] };

  if (!route) return { routes: [firstRoute] };
  if (route.name === firstRoute.name) return { routes: [route] };
  if (getRoutesForRole(role).some(({ name }) => name === route.name)) {
    return { index: 1, routes: [firstRoute, route] };
  }
  if (role !== 'guest') return { routes: [firstRoute] };

  const next = getPathFromState({ routes: [route] }, config);
  return { routes: [{ ...firstRoute, params: { next } }] };
}

/** Returns the stack to show when a session starts or ends while `lastRoute` is open. */
export function getStateAfterSessionChange({ lastRoute, role, endReason }) {
  if (role === 'guest') {
    const route = { name: lastRoute.name, params: lastRoute.params };
    return getStackState(endReason === 'expired' ? route : null, role);
  }
  const next = lastRoute.params?.next;
  return getStackState(next && getRouteFromPath(next), role);
}

export function createLinking(role) {
  return {
    prefixes: ['voisol://', API_URL],
    config,
    getStateFromPath: (path) => getStackState(getRouteFromPath(path), role),
  };
}
