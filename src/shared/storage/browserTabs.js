// A phone runs one instance of the app; see browserTabs.web.js.

export function openTabChannel() {
  return function postMessage() {};
}

export function runWithTabLock(_, task) {
  return task();
}
