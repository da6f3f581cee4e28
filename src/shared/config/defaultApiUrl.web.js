export function getDefaultApiUrl() {
  return window.location.origin;
}
