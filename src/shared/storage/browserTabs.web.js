/** Passes other tabs' messages to `onMessage`, and returns the function that posts to them. */
export function openTabChannel(onMessage) {
  const channel = new BroadcastChannel('voisol');
  channel.onmessage = ({ data }) => onMessage(data);
  return (message) => channel.postMessage(message);
}

/** Runs `task` while no other tab holds the lock `lockName`. */
export function runWithTabLock(lockName, task) {
  // Browsers offer locks only over HTTPS and on localhost.
  return navigator.locks ? navigator.locks.request(lockName, task) : task();
}
