/* global BUILD -- `{version, files}`, which the build writes above this line */
const PAGE = '/';
const WAIT_FOR_NETWORK_MS = 1500;

const cached = path =>
  caches.match(path, { cacheName: BUILD.version, ignoreVary: true });

// The page is asked for afresh, so an update shows on the first reload. Only an
// install stores it, so the stored page always has its own files beside it.
const freshPageOrCached = async request => {
  const fresh = await Promise.race([
    fetch(request).catch(() => null),
    new Promise(resolve => setTimeout(resolve, WAIT_FOR_NETWORK_MS)),
  ]);
  return fresh?.ok ? fresh : ((await cached(PAGE)) ?? fetch(request));
};

const cachedOrFresh = async request =>
  (await cached(request)) ?? fetch(request);

const install = async () => {
  const cache = await caches.open(BUILD.version);
  await cache.addAll([new Request(PAGE, { cache: 'reload' }), ...BUILD.files]);
  await self.skipWaiting();
};

const activate = async () => {
  const versions = await caches.keys();
  const older = versions.filter(version => version !== BUILD.version);
  await Promise.all(older.map(version => caches.delete(version)));
  await self.clients.claim();
};

self.addEventListener('install', event => event.waitUntil(install()));
self.addEventListener('activate', event => event.waitUntil(activate()));
self.addEventListener('fetch', event => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (pathname === PAGE) event.respondWith(freshPageOrCached(request));
  else if (BUILD.files.includes(pathname))
    event.respondWith(cachedOrFresh(request));
});
