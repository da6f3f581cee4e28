import assert from 'node:assert/strict';
import { test } from 'node:test';

import { allocateInterval } from './allocations.js';

function allocateFlows(flows) {
  return allocateInterval(flows.map(([exportWh, meterImportWh]) => ({ exportWh, meterImportWh })));
}

test('splits a scarce export among importers without losing a watt-hour', () => {
  const allocations = allocateFlows([
    [100, 0],
    [0, 200],
    [0, 200],
    [0, 200],
  ]);

  assert.deepEqual(
    allocations.map(({ sharedReceivedWh }) => sharedReceivedWh),
    [0, 33, 34, 33],
  );
});

test('leaves as surplus the export that no home imports', () => {
  const allocations = allocateFlows([
    [300, 0],
    [100, 0],
    [0, 200],
  ]);

  assert.deepEqual(
    allocations.map(({ surplusWh }) => surplusWh),
    [150, 50, 0],
  );
});
