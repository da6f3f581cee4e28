import { screen, within } from '@testing-library/react-native';

import { OPERATOR } from './fixtures';
import { createHistory, createTotals } from './historyFixtures';
import { renderApp } from './renderApp';

export const NORTH = { id: 'north', name: 'North', homeCount: 2, storageHomeCount: 1 };

export const HEALTHY_STATUS = {
  latestAllocationAt: '2026-06-15T23:45:00+02:00',
  rejectedCount: 0,
  rejections: [],
};

/** A row of GET /scheme/homes for a healthy home of NORTH. Its id is its label by default. */
export function createSchemeHome(label, { totals, ...overrides } = {}) {
  return {
    id: label,
    label,
    meterId: 'METER',
    groupId: NORTH.id,
    groupName: NORTH.name,
    hasStorage: false,
    status: 'active',
    totals: createTotals(totals),
    lastReadingAt: '2026-06-16T13:40:00+02:00',
    lastIntervalAt: '2026-06-16T13:30:00+02:00',
    tenantAccess: 'none',
    flags: [],
    yieldRatio: 1,
    peerSelfConsumptionRate: 0.6,
    ...overrides,
  };
}

/** Opens `path` as an operator, in a healthy scheme of one home unless `responses` differ. */
export function renderScheme(path, responses) {
  const history = createHistory({ start: '2026-06-15T00:00:00+02:00' });

  return renderApp({
    path,
    user: OPERATOR,
    responses: {
      'GET /scheme/homes': [createSchemeHome('12 rue des Lilas')],
      'GET /scheme/history': history,
      'GET /scheme/status': HEALTHY_STATUS,
      'GET /scheme/groups': [{ ...NORTH, totals: createTotals() }],
      'GET /groups': [NORTH],
      'GET /groups/north/history': history,
      ...responses,
    },
  });
}

/** Returns the text that matches `pattern` in each link that has one. */
export function getLinkTexts(pattern) {
  return screen
    .queryAllByRole('link', { name: pattern })
    .map((link) => within(link).getByText(pattern).props.children);
}
