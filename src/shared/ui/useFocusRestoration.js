/** Phones restore the focus after a modal themselves; see useFocusRestoration.web.js. */
export function useFocusRestoration() {}
