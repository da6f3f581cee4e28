import { getSortKey } from '../homes/naturalSort';
import { FLAGS } from './flags';

const TENANT_ACCESS_ORDER = ['none', 'invited', 'active'];

function getSeverityIndex({ flags }) {
  const index = FLAGS.findIndex((flag) => flags.includes(flag));
  return index === -1 ? FLAGS.length : index;
}

const VALUE_GETTERS = {
  status: getSeverityIndex,
  label: (home) => getSortKey(home.label),
  rate: (home) => home.totals.selfConsumptionRate,
  production: (home) => home.totals.energy?.productionWh ?? null,
  // A home that never reported has the oldest reading of all.
  lastReading: (home) => (home.lastReadingAt ? Date.parse(home.lastReadingAt) : 0),
  group: (home) => home.groupName && getSortKey(home.groupName),
  tenant: (home) => TENANT_ACCESS_ORDER.indexOf(home.tenantAccess),
};

/** The first key is the default. */
export const SORT_KEYS = Object.keys(VALUE_GETTERS);

export const SORT_ORDERS = ['ascending', 'descending'];

function compareValues(first, second, direction) {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  if (first === second) {
    return 0;
  }
  return first < second ? -direction : direction;
}

/** Null values come last in both orders. Equal values are in natural label order. */
export function sortHomes(homes, key, order) {
  const direction = order === 'descending' ? -1 : 1;

  return homes
    .map((home) => ({ home, value: VALUE_GETTERS[key](home), labelKey: getSortKey(home.label) }))
    .sort(
      (first, second) =>
        compareValues(first.value, second.value, direction) ||
        compareValues(first.labelKey, second.labelKey, 1),
    )
    .map(({ home }) => home);
}
