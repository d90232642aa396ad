/* global FILES */
// Keeps one build's page and files; buildWeb.js puts their list above this line.
const CACHE = FILES.find((file) => file.includes('/index-'));
const PATIENCE_MS = 2000;

async function dropOlderBuilds() {
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
}

/** The newest page if the network answers soon, and otherwise the kept one. */
async function pageFor(request) {
  const kept = await caches.match('/', { cacheName: CACHE });
  if (!kept) return fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept));
  return Promise.race([fetch(request).catch(() => kept), late]);
}

self.addEventListener('install', (event) =>
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(FILES))),
);

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds().then(() => self.clients.claim())),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/portal')) return;
  if (request.mode === 'navigate') event.respondWith(pageFor(request));
  else if (FILES.includes(pathname))
    event.respondWith(caches.match(pathname).then((kept) => kept ?? fetch(request)));
});
