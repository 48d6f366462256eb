// The build generates the worker. Only the release's page loads this, so the dev server never has one.
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
