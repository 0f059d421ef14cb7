import type { watchNetwork as phone } from './network';

export const watchNetwork: typeof phone = (onChange) => {
  const report = () => onChange(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, watching);
  window.addEventListener('offline', report, watching);
  report();
  return () => watching.abort();
};
