import { useDispatch, useSelector } from 'react-redux';

import { useRefetchOnRefresh } from '../connectivity/hooks';
import { useGetMeQuery, useSignOutMutation } from './sessionApi';
import { selectToken, selectUser, sessionEnded } from './sessionSlice';

/** Returns the last known `/me`, or null when signed out. */
export function useCurrentUser() {
  return useSelector(selectUser);
}

/** Keeps the session's user equal to `/me`. The app calls it once. */
export function useCurrentUserSync() {
  const token = useSelector(selectToken);
  useRefetchOnRefresh(useGetMeQuery(undefined, { skip: !token }));
}

/** Returns a function that ends the session on the device, and on the server if it is reachable. */
export function useSignOut() {
  const dispatch = useDispatch();
  const [endServerSession] = useSignOutMutation();

  return async function signOut() {
    await endServerSession();
    dispatch(sessionEnded({ reason: 'signedOut' }));
  };
}
