const listLoadedFiles = () => {
    const urls = performance.getEntriesByType("resource").map(({ name }) => name);
    const isAppFile = (url) => url.startsWith(`${location.origin}/`) && !url.includes("/api/");
    return [...new Set(urls)].filter(isAppFile);
};

/** Registers the service worker that caches the app's files. */
export const enableOfflineStart = () => {
    // Undefined on a plain-http origin other than localhost.
    const { serviceWorker } = navigator;
    serviceWorker?.addEventListener("controllerchange", () => {
        serviceWorker.controller.postMessage(listLoadedFiles());
    });
    serviceWorker?.register("/service-worker.js");
};
