/* eslint-env serviceworker */

// Part of the service worker: hands a tapped notification to the app's window.
const openApp = async data => {
  const [existing] = await clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  const app = existing ?? (await clients.openWindow(self.registration.scope));
  app?.postMessage({ type: 'notificationOpened', data });
  await existing?.focus();
};

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
