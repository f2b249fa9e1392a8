import '@expo/metro-runtime';
import { toast } from '../../ui/index.ts';

function offerReload(reload: () => void): void {
  toast('A new version is ready.', { action: { label: 'Reload', onPress: reload } });
}

/** An update takes over when the user asks or when the last tab closes, and never reloads a page by itself. */
async function keepOffline(workers: ServiceWorkerContainer): Promise<void> {
  let controlled = workers.controller !== null;
  let asked = false;
  workers.addEventListener('controllerchange', () => {
    if (asked) location.reload();
    else if (controlled) offerReload(() => location.reload());
    controlled = true;
  });

  const registration = await workers.register('/sw.js');
  function offerUpdate(): void {
    if (!controlled || !registration.waiting) return;
    offerReload(() => {
      asked = true;
      registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
    });
  }
  offerUpdate();
  registration.addEventListener('updatefound', () => {
    registration.installing?.addEventListener('statechange', offerUpdate);
  });
}

// Plain HTTP has no service workers. A registration that fails is tried again at the next visit.
if (!__DEV__ && 'serviceWorker' in navigator) {
  window.addEventListener('load', () => void keepOffline(navigator.serviceWorker).catch(() => undefined));
}
