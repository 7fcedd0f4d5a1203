// Lets the web app start offline. It caches the app's files; the app caches each account's data.
const CACHE_NAME = "app-files";
const PAGE_KEY = "/";

const storeResponse = async (key, response) => {
    if (key === PAGE_KEY) {
        // A changed page means a new release, whose files have new names.
        const cachedPage = await caches.match(PAGE_KEY);
        const isOutdated = cachedPage?.headers.get("ETag") !== response.headers.get("ETag");
        if (isOutdated) await caches.delete(CACHE_NAME);
    }
    const cache = await caches.open(CACHE_NAME);
    await cache.put(key, response);
};

const fetchWithFallback = async (event) => {
    const key = event.request.mode === "navigate" ? PAGE_KEY : event.request.url;
    try {
        const response = await fetch(event.request);
        const isPage = response.headers.get("Content-Type")?.startsWith("text/html");
        if (response.ok && (isPage || key !== PAGE_KEY)) {
            event.waitUntil(storeResponse(key, response.clone()));
        }
        return response;
    } catch {
        return (await caches.match(key, { ignoreVary: true })) ?? Response.error();
    }
};

self.addEventListener("install", () => self.skipWaiting());

self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

// On its first visit, the page sends the URLs that it loaded before this worker took control.
self.addEventListener("message", (event) => {
    event.waitUntil(
        caches.open(CACHE_NAME).then((cache) => cache.addAll([PAGE_KEY, ...event.data])),
    );
});

self.addEventListener("fetch", (event) => {
    const { origin, pathname } = new URL(event.request.url);
    const isAppFile = origin === self.location.origin && !pathname.startsWith("/api/");
    if (isAppFile && event.request.method === "GET") event.respondWith(fetchWithFallback(event));
});
