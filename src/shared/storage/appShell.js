/** A phone build already holds its own files; see appShell.web.js. */
export async function cacheAppShell() {}
