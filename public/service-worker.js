// Opens the web app without a network, from the files that src/shared/storage/appShell.web.js
// cached. The network comes first, so a new release is never hidden. API requests bypass it.
const { scope } = self.registration;

async function fetchOrReadCache(request) {
  const response = await fetch(request).catch(() => Response.error());
  // A reverse proxy answers 502 while the server is down.
  if (response.type !== 'error' && response.status < 500) return response;

  // Every page under the scope is the same index.html.
  const cacheKey = request.mode === 'navigate' ? scope : request.url;
  return (await caches.match(cacheKey, { ignoreVary: true })) ?? response;
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(scope)) event.respondWith(fetchOrReadCache(event.request));
});
