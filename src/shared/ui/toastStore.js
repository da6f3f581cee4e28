const listeners = new Set();
const footerHeights = new Map();
let state = { toast: null, footerHeight: 0 };

function updateState(changes) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

export function subscribeToToastState(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getToastState() {
  return state;
}

/**
 * Shows a toast, replacing the current one. Returns a function that hides this toast only.
 * @param {{ message: string, tone?: 'error' | 'success' | 'info', actionLabel?: string,
 *   onAction?: () => void }} toast
 */
export function showToast(toast) {
  updateState({ toast });
  return function dismissToast() {
    if (state.toast === toast) hideToast();
  };
}

export function hideToast() {
  updateState({ toast: null });
}

/** Records the height of a pinned footer, so that a toast never covers its buttons. */
export function setFooterHeight(footerId, height) {
  if (height > 0) {
    footerHeights.set(footerId, height);
  } else {
    footerHeights.delete(footerId);
  }
  updateState({ footerHeight: Math.max(0, ...footerHeights.values()) });
}
