import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useIsForeground } from '../../../shared/hooks/useIsForeground';
import { useCurrentUser } from '../../auth/sessionHooks';
import { selectToken } from '../../auth/sessionSlice';
import { useIsOffline } from '../../connectivity/hooks';
import { cacheSnapshot, liveApi } from '../api';
import { snapshotReceived } from '../slice';
import { openLiveSocket } from '../socket';

const CACHE_WRITE_INTERVAL_MS = 60_000;

/** Holds the app's only WebSocket while a linked tenant has the app in the foreground. */
export function LiveConnection() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const homeId = useCurrentUser()?.homeId;
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!token || !homeId || !isForeground || isOffline) {
      return undefined;
    }
    let nextCacheWriteAt = 0;

    return openLiveSocket({
      homeId,
      token,
      onSnapshot(snapshot) {
        dispatch(snapshotReceived(snapshot));
        if (Date.now() >= nextCacheWriteAt) {
          nextCacheWriteAt = Date.now() + CACHE_WRITE_INTERVAL_MS;
          dispatch(cacheSnapshot(homeId, snapshot));
        }
      },
      // The GET detects an unreachable server, and keeps data fresh where WebSockets are blocked.
      onInterrupted() {
        nextCacheWriteAt = 0;
        dispatch(liveApi.util.invalidateTags(['Live']));
      },
      // GET /me then answers 401 for an ended session, or has no home after a revocation.
      onRefused() {
        dispatch(snapshotReceived(null));
        dispatch(liveApi.util.invalidateTags(['Me']));
      },
    });
  }, [dispatch, homeId, isForeground, isOffline, token]);

  return null;
}
