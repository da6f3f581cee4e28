import { randomUUID } from 'node:crypto';

import { DEMO_PASSWORD } from '../logins.js';
import { loadFixture } from './fixtures.js';
import { getHistory } from './history.js';

const INVITATION_LIFETIME_MS = 7 * 86_400_000;
const NO_TENANT = {
  status: 'none',
  email: null,
  historyFrom: null,
  invitedAt: null,
  expiresAt: null,
  earliestHistoryFrom: null,
};

export function createApiError(status, code) {
  return Object.assign(new Error(`the fake API answers ${status} ${code}`), { status, code });
}

function findById(items, id) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw createApiError(404, 'not_found');
  return item;
}

function addItem(items, item) {
  items.push(item);
  return item;
}

function removeById(items, id) {
  const index = items.findIndex((item) => item.id === id);
  if (index >= 0) items.splice(index, 1);
}

function getTimestamp(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

function createAccountHandlers({ users }) {
  const tenant = users.find((user) => user.home);
  return {
    getHealth: () => ({ status: 'ok' }),
    signIn({ body }) {
      const user = users.find(({ email }) => email === body.email.trim().toLowerCase());
      if (!user || body.password !== DEMO_PASSWORD) {
        throw createApiError(401, 'invalid_credentials');
      }
      return { token: user.id, user };
    },
    signOut: () => null,
    inspectLink: () => ({ email: tenant.email, homeLabel: tenant.home.label }),
    acceptInvitation: () => ({ token: tenant.id, user: tenant }),
    requestPasswordReset: () => null,
    confirmPasswordReset: () => null,
    getCurrentUser: ({ user }) => user,
    updateCurrentUser: ({ user, body }) =>
      Object.assign(user, { locale: body.locale, isLocaleChosen: !body.isDeviceLocale }),
    deleteCurrentUser: ({ user }) => removeById(users, user.id),
  };
}

function createApplianceHandlers({ appliances }) {
  const listAppliances = ({ user }) => appliances.filter(({ userId }) => userId === user.id);
  return {
    listAppliances,
    createAppliance: ({ user, body }) =>
      appliances.find(({ id }) => id === body.id) ??
      addItem(appliances, {
        id: randomUUID(),
        ...body,
        userId: user.id,
        createdAt: getTimestamp(),
      }),
    updateAppliance: ({ user, id, body }) =>
      Object.assign(findById(listAppliances({ user }), id), body),
    deleteAppliance: ({ id }) => removeById(appliances, id),
  };
}

function createHomeHandlers({ homes, groups }) {
  const describeHome = (home) => ({
    ...home,
    groupName: groups.find(({ id }) => id === home.groupId)?.name ?? null,
  });
  const describeGroup = (group) => ({
    ...group,
    homeCount: homes.filter(({ groupId }) => groupId === group.id).length,
  });
  const updateHome = (id, changes) => describeHome(Object.assign(findById(homes, id), changes));

  function assignHomes(groupId, homeIds) {
    for (const home of homes) {
      if (homeIds.includes(home.id)) home.groupId = groupId;
      else if (home.groupId === groupId) home.groupId = null;
    }
  }

  return {
    listHomes: ({ query: { status = 'active' } }) =>
      homes.filter((home) => status === 'all' || home.status === status).map(describeHome),
    createHome: ({ body }) =>
      describeHome(
        addItem(homes, {
          id: randomUUID(),
          groupId: null,
          batteryCapacityKWh: null,
          status: 'active',
          lastReadingAt: null,
          tenantAccess: NO_TENANT,
          ...body,
        }),
      ),
    importHomes: ({ body }) => ({ ...loadFixture('homeImport'), applied: !body.dryRun }),
    getHome: ({ id }) => describeHome(findById(homes, id)),
    updateHome: ({ id, body }) => updateHome(id, body),
    archiveHome: ({ id }) => updateHome(id, { status: 'archived', tenantAccess: NO_TENANT }),
    restoreHome: ({ id }) => updateHome(id, { status: 'active' }),
    createInvitation({ id, body: { email, historyFrom = null } }) {
      const details = { email, historyFrom, expiresAt: getTimestamp(INVITATION_LIFETIME_MS) };
      updateHome(id, {
        tenantAccess: { ...NO_TENANT, ...details, status: 'invited', invitedAt: getTimestamp() },
      });
      return { ...details, id: randomUUID(), homeId: id, status: 'pending' };
    },
    revokeTenant: ({ id }) => updateHome(id, { tenantAccess: NO_TENANT }),

    listGroups: () => groups.map(describeGroup),
    createGroup: ({ body }) =>
      describeGroup(addItem(groups, { id: randomUUID(), ...body, createdAt: getTimestamp() })),
    updateGroup: ({ id, body }) => describeGroup(Object.assign(findById(groups, id), body)),
    deleteGroup({ id }) {
      assignHomes(id, []);
      removeById(groups, id);
    },
    assignGroupHomes({ id, body }) {
      assignHomes(id, body.homeIds);
      return describeGroup(findById(groups, id));
    },
  };
}

function createEnergyHandlers() {
  return {
    getLiveSnapshot: ({ id }) => ({ ...loadFixture('snapshot'), homeId: id, at: getTimestamp() }),
    getHomeInsights: () => loadFixture('insights'),
    getHomeHistory: ({ query }) => getHistory(query),
    getGroupHistory: ({ query }) => getHistory(query),
    getSchemeHistory: ({ query }) => getHistory(query),
    listSchemeHomes: () =>
      loadFixture('schemeHomes').map((row) => ({
        ...row,
        lastReadingAt: row.lastReadingAt && getTimestamp(),
      })),
    listSchemeGroups: () => loadFixture('schemeGroups'),
    getSchemeStatus: () => ({
      latestAllocationAt: getTimestamp(-86_400_000),
      rejectedCount: 0,
      rejections: [],
    }),
    createExport: () => ({ path: '/exports/download?token=fake', expiresAt: getTimestamp(60_000) }),
    downloadExport: () => loadFixture('export').join('\r\n'),
  };
}

/** Returns the users, and one handler for each `operationId`, over a fresh copy of the fixtures. */
export function createHandlers() {
  const state = loadFixture('state');
  return {
    users: state.users,
    handlers: {
      ...createAccountHandlers(state),
      ...createApplianceHandlers(state),
      ...createHomeHandlers(state),
      ...createEnergyHandlers(),
    },
  };
}
