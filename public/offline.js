// The build generates the worker. Where there is none, or the browser refuses it, the app still runs while online.
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));
