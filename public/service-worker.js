// Opens the web app without a network, from the files that src/shared/storage/appShell.web.js
// cached. The network comes first, so a new release is never hidden. API requests bypass it.
const { scope } = self.registration;

async function fetchOrReadCache(request) {
  try {
    return await fetch(request);
  } catch {
    // Every page under the scope is the same index.html.
    const response = await caches.match(request.mode === 'navigate' ? scope : request.url, {
      ignoreVary: true,
    });
    return response ?? Response.error();
  }
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(scope)) event.respondWith(fetchOrReadCache(event.request));
});
