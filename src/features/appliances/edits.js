/**
 * @typedef {object} Edit
 * @property {string} editId
 * @property {'create' | 'update' | 'delete'} type
 * @property {{id: string, name: string, powerW: number, cycleMin: number}} appliance
 */

/** Returns `appliances` after `edit`. Applying an edit twice gives the same list as once. */
export function applyEdit(appliances, { type, appliance }) {
  const isTarget = ({ id }) => id === appliance.id;

  if (type === 'delete') return appliances.filter((existing) => !isTarget(existing));
  if (type === 'create' && !appliances.some(isTarget)) return [...appliances, appliance];
  return appliances.map((existing) =>
    isTarget(existing) ? { ...existing, ...appliance } : existing,
  );
}

/** Returns the list as the tenant last left it, with `isUnsent` on the rows that have an edit. */
export function applyQueuedEdits(appliances, edits) {
  return edits.reduce(applyEdit, appliances).map((appliance) => ({
    ...appliance,
    isUnsent: edits.some((edit) => edit.appliance.id === appliance.id),
  }));
}
