// A new release downloads in the background and waits. It takes over at the next start, never in the middle of work.
addEventListener('load', async () => {
  const registration = await navigator.serviceWorker?.register('/sw.js');
  if (!registration?.waiting || !navigator.serviceWorker.controller) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
});
