export const NO_TENANT_ACCESS = {
  status: 'none',
  email: null,
  historyFrom: null,
  invitedAt: null,
  expiresAt: null,
  earliestHistoryFrom: null,
};

export const INVITED_ACCESS = {
  ...NO_TENANT_ACCESS,
  status: 'invited',
  email: 'tenant@example.org',
  invitedAt: '2026-06-14T10:00:00+02:00',
  expiresAt: '2026-06-21T10:00:00+02:00',
};

export const ACTIVE_ACCESS = { ...NO_TENANT_ACCESS, status: 'active', email: 'tenant@example.org' };

/** A home as `GET /homes/:id` returns it to an operator. */
export function createHome(overrides) {
  return {
    id: 'home-1',
    label: '12 rue des Lilas',
    groupId: null,
    groupName: null,
    hasStorage: false,
    batteryCapacityKWh: null,
    peakKWp: 3.2,
    meterId: 'METER-1',
    status: 'active',
    lastReadingAt: null,
    tenantAccess: NO_TENANT_ACCESS,
    ...overrides,
  };
}
