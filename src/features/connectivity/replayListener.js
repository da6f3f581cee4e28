import { isTransientError } from '../../shared/api/errors';
import { runWithTabLock } from '../../shared/storage/browserTabs';
import { sessionStarted } from '../auth/sessionSlice';
import { isRefresh } from './connectivityListeners';

const RETRY_INTERVAL_MS = 15_000;

/** Whether a change that failed with `error` stays queued. After a 401, the next session sends it. */
export function shouldRetry(error) {
  return error !== undefined && (error.status === 401 || isTransientError(error));
}

/**
 * Sends a queue's changes one at a time, and retries until the queue is empty.
 *
 * @param {object} queue
 * @param {Function} queue.queued The action creator that adds a change.
 * @param {(state) => *} queue.selectNext Returns the oldest unsent change, or undefined.
 * @param {(change, listenerApi) => Promise<boolean>} queue.send Resolves to false to retry later.
 */
export function addReplayListener(startListening, { queued, selectNext, send }) {
  // `unsubscribe` is not enough: a dispatch that is under way still runs the listeners it began with.
  let isReplaying = false;

  function isRetryTrigger(action, state, previousState) {
    return (
      queued.match(action) ||
      sessionStarted.match(action) ||
      isRefresh(action, state, previousState)
    );
  }

  async function sendNext(listenerApi) {
    // Another tab may have sent the change while this one waited for the lock.
    const change = selectNext(listenerApi.getState());
    return !change || send(change, listenerApi);
  }

  async function replayQueue(_, listenerApi) {
    const { condition, getState } = listenerApi;

    // One replay at a time keeps the changes in order.
    isReplaying = true;
    try {
      while (selectNext(getState())) {
        const canContinue = await runWithTabLock(queued.type, () => sendNext(listenerApi));
        if (!canContinue) await condition(isRetryTrigger, RETRY_INTERVAL_MS);
      }
    } finally {
      isReplaying = false;
    }
  }

  startListening({
    predicate: (_, state) => !isReplaying && Boolean(selectNext(state)),
    effect: replayQueue,
  });
}
