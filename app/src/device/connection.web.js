const EVENTS = ['online', 'offline'];

// netinfo ignores these events wherever `navigator.connection` exists.
export const connection = {
  watch(listener) {
    const report = () => listener(navigator.onLine);
    EVENTS.forEach(name => window.addEventListener(name, report));
    report();
    return () =>
      EVENTS.forEach(name => window.removeEventListener(name, report));
  },
};
