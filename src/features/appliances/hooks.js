import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useCurrentUser } from '../auth/sessionHooks';
import { useRead } from '../connectivity/hooks';
import { useListAppliancesQuery } from './api';
import { editQueued, selectUnsentEdits } from './editQueueSlice';
import { applyQueuedEdits } from './edits';

/**
 * Returns the read of the tenant's appliances, in creation order, with unsent edits applied. While
 * the server's list has never loaded, `isPartial` is true and `data` holds the unsent appliances.
 */
export function useAppliances() {
  const read = useRead(useListAppliancesQuery());
  const edits = useSelector(selectUnsentEdits);
  const data = useMemo(() => applyQueuedEdits(read.data ?? [], edits), [read.data, edits]);

  if (read.data) return { ...read, data };
  return data.length > 0 ? { ...read, status: 'ready', data, isPartial: true } : read;
}

export function useUnsentEditCount() {
  return useSelector(selectUnsentEdits).length;
}

/** Every edit goes through the queue, so it behaves the same online and offline. */
export function useApplianceEdits() {
  const dispatch = useDispatch();
  const user = useCurrentUser();

  function queueEdit(type, { id, name, powerW, cycleMin }) {
    dispatch(editQueued({ userId: user.id, type, appliance: { id, name, powerW, cycleMin } }));
  }

  return {
    // The id is made here so that a replayed create cannot add a second row.
    createAppliance: (fields) => queueEdit('create', { ...fields, id: randomUUID() }),
    updateAppliance: (appliance) => queueEdit('update', appliance),
    deleteAppliance: (appliance) => queueEdit('delete', appliance),
  };
}
