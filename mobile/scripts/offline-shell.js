// The web build's service worker. It keeps the app's own files, and never anything from the API.
/* global BUILD */

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(BUILD.id).then((cache) => cache.addAll(BUILD.files).then(() => self.skipWaiting())));
});

// The build before this one stays, since a page that is still running it may yet ask for its files.
self.addEventListener('activate', (event) => {
  const dropOldBuilds = (ids) => Promise.all(ids.slice(0, -2).map((id) => id !== BUILD.id && caches.delete(id)));
  event.waitUntil(caches.keys().then(dropOldBuilds));
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || /^\/(api|pdf-viewer)\//.test(pathname)) return;
  const kept =
    event.request.mode === 'navigate' ? caches.match('/index.html', { cacheName: BUILD.id }) : caches.match(pathname);
  event.respondWith(kept.then((response) => response ?? fetch(event.request)));
});
