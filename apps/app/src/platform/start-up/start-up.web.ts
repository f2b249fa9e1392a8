import '@expo/metro-runtime';

if (!__DEV__) {
  // Waits for the page, so that caching the whole app does not slow its first showing. Plain HTTP has no service
  // worker, and a failed registration is tried again at the next visit; the app works without one.
  window.addEventListener('load', () => void navigator.serviceWorker?.register('/sw.js').catch(() => undefined));
}
