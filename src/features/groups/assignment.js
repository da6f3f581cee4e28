import { sortNaturally } from '../homes/naturalSort';
import { filterHomes } from '../scheme/homeFilters';

/** Returns the active homes in natural label order, with the members of `groupId` first. */
export function listCandidates(homes, groupId) {
  const activeHomes = sortNaturally(filterHomes(homes, 'all'), 'label');

  return [
    ...activeHomes.filter((home) => home.groupId === groupId),
    ...activeHomes.filter((home) => home.groupId !== groupId),
  ];
}

/** Returns what saving does to `home`: 'add', 'move' (from another group), 'remove' or null. */
export function getMembershipChange(home, groupId, isSelected) {
  const isMember = home.groupId === groupId;

  if (isSelected === isMember) return null;
  if (isMember) return 'remove';
  return home.groupId === null ? 'add' : 'move';
}

/** Applies `overrides`, a boolean by home id, to the current members of `groupId`. */
export function getAssignment(homes, groupId, overrides) {
  const isSelected = (home) => overrides[home.id] ?? home.groupId === groupId;
  const changes = homes.map((home) => getMembershipChange(home, groupId, isSelected(home)));

  return {
    selectedIds: new Set(homes.filter(isSelected).map((home) => home.id)),
    moveCount: changes.filter((change) => change === 'move').length,
    isDirty: changes.some((change) => change !== null),
  };
}
