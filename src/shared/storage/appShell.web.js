const APP_PATH = '/app/';
const ASSET_PATH_PATTERN = /^\/app\/(_expo|assets)\//;

/** Caches the page, its script, fonts and images, which public/service-worker.js serves offline. */
export async function cacheAppShell() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker) return;

  // The script's name has a content hash, so each release gets its own cache.
  const scriptUrl = document.querySelector(`script[src^="${APP_PATH}_expo/"]`).src;
  const cache = await caches.open(scriptUrl);
  await cache.addAll([APP_PATH, scriptUrl]);
  const earlierCacheNames = (await caches.keys()).filter((name) => name !== scriptUrl);
  await Promise.all(earlierCacheNames.map((name) => caches.delete(name)));

  // A request that `cache.add` makes is a resource entry too, with the initiator `fetch`.
  new PerformanceObserver((entries) => {
    const assets = entries
      .getEntries()
      .filter(
        ({ name, initiatorType }) =>
          initiatorType !== 'fetch' && ASSET_PATH_PATTERN.test(new URL(name).pathname),
      );
    Promise.allSettled(assets.map(({ name }) => cache.add(name)));
  }).observe({ type: 'resource', buffered: true });

  await navigator.serviceWorker.register(`${APP_PATH}service-worker.js`);
}
