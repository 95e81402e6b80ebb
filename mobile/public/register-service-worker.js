// The build writes the worker. Browsers offer service workers only on HTTPS and localhost.
navigator.serviceWorker?.register('/service-worker.js').catch((error) => {
  console.warn('Site Audit could not be stored for opening offline', error);
});
