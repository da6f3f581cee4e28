import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import responseValidator from 'openapi-response-validator';

import { appOperations, contract } from './contract.js';
import { loadFixture } from './fixtures.js';
import { startFakeApi } from './server.js';

const { users, homes, groups, appliances } = loadFixture('state');
const operator = users.find(({ role }) => role === 'operator');
const tenant = users.find(({ id }) => id === appliances[0].userId);

const IDS = { homes: homes[0].id, groups: groups[0].id, appliances: appliances[0].id };
const QUERY = '?from=2026-05-01&to=2026-05-31&level=day';
const HOME = { label: '1 rue Haute', meterId: 'M1', hasStorage: false, peakKWp: 3 };
const APPLIANCE = { name: 'Dryer', powerW: 2500, cycleMin: 120 };
const BODIES = {
  signIn: { email: 'operator@example.org', password: 'voisol-demo-password' },
  updateCurrentUser: { locale: 'en' },
  createHome: HOME,
  updateHome: HOME,
  importHomes: { text: 'label', dryRun: true },
  createInvitation: { email: 'invited@example.org' },
  createGroup: { name: 'North' },
  updateGroup: { name: 'North' },
  assignGroupHomes: { homeIds: [homes[0].id] },
  createAppliance: APPLIANCE,
  updateAppliance: APPLIANCE,
};

let fake;
beforeEach(async () => {
  fake = await startFakeApi();
});
afterEach(() => fake.close());

function getOperation(operationId) {
  return appOperations.find((operation) => operation.operationId === operationId);
}

function callOperation(operation, query = QUERY) {
  const { path, method, operationId } = operation;
  const user = operation['x-access'] === 'operator' ? operator : tenant;
  return fetch(fake.url + path.replace('{id}', IDS[path.split('/')[1]]) + query, {
    method,
    headers: { Authorization: `Bearer ${user.id}` },
    body: JSON.stringify(BODIES[operationId]),
  });
}

/** Returns the differences between `response` and what openapi.yaml declares for `operation`. */
async function listContractErrors({ responses }, response) {
  const { $ref, ...inline } = responses[response.status] ?? responses.default;
  const { content } = $ref ? contract.components.responses[$ref.split('/').pop()] : inline;
  if (!content) return [];
  const contentType = response.headers.get('Content-Type');
  const validator = new responseValidator.default({
    responses: { default: content[contentType] },
    components: contract.components,
  });
  const body = await (contentType === 'text/csv' ? response.text() : response.json());
  return validator.validateResponse(response.status, body)?.errors ?? [];
}

for (const operation of appOperations) {
  test(`${operation.operationId} answers as openapi.yaml declares`, async () => {
    const response = await callOperation(operation);

    assert.equal(response.status, operation.successStatus);
    assert.deepEqual(await listContractErrors(operation, response), []);
  });
}

for (const [query, bucketCount] of [
  ['?from=2026-10-25&to=2026-10-25&level=interval', 100],
  ['?from=2026-06-16&to=2026-06-16&level=hour', 24],
  ['?from=2026-06-15&to=2026-06-21&level=day', 7],
  ['?from=2026-06-15&to=2026-06-16&level=day', 2],
  ['?from=2026-01-01&to=2026-12-31&level=month', 12],
]) {
  test(`history${query} has ${bucketCount} valid buckets`, async () => {
    const operation = getOperation('getHomeHistory');
    const response = await callOperation(operation, query);

    assert.equal((await response.clone().json()).buckets.length, bucketCount);
    assert.deepEqual(await listContractErrors(operation, response), []);
  });
}

for (const status of [401, 403, 500]) {
  test(`the ${status} switch answers a valid ${status} error`, async () => {
    await fetch(`${fake.url}/switch/${status}`, { method: 'POST' });
    const operation = getOperation('listAppliances');
    const response = await callOperation(operation);

    assert.equal(response.status, status);
    assert.deepEqual(await listContractErrors(operation, response), []);
  });
}

test('the contract check reports a body that lacks required fields', async () => {
  const errors = await listContractErrors(getOperation('getHealth'), Response.json({}));

  assert.equal(errors[0].message, "must have required property 'status'");
});
