// In Chromium NetInfo listens only to `navigator.connection`, which can miss going on and off line.
const current = () => ({
  online: navigator.onLine,
  metered: navigator.connection?.type === 'cellular' || Boolean(navigator.connection?.saveData),
});

export const readNetwork = async () => current();

export function watchNetwork(listener) {
  const controller = new AbortController();
  const report = () => listener(current());
  addEventListener('online', report, controller);
  addEventListener('offline', report, controller);
  navigator.connection?.addEventListener('typechange', report, controller);
  report();
  return () => controller.abort();
}
