// The service worker caches the app, so that it reloads without a connection.
window.addEventListener('load', () => navigator.serviceWorker?.register('/app/service-worker.js'));
