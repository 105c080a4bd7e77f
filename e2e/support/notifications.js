/** Runs in the page. Chromium may drop a notification that is asked for while it is being shown, so each is noted once it is up. */
export function noteNotifications() {
  const prototype = window.ServiceWorkerRegistration?.prototype ?? {};
  const show = prototype.showNotification;
  window.notified = [];
  prototype.showNotification = async function (title, options) {
    await show.call(this, title, options);
    window.notified.push(title);
  };
}

// Runs in the service worker.
async function tap(words) {
  const shown = await self.registration.getNotifications();
  const notification = shown.find(({ title }) => title.includes(words));
  if (!notification) throw new Error(`No notification says "${words}"`);
  self.dispatchEvent(
    new self.NotificationEvent('notificationclick', { notification }),
  );
}

/** Waits for a notification whose title has `words`, and taps it. */
export async function tapNotification({ context, page }, words = '') {
  await page.waitForFunction(
    wanted => window.notified.some(title => title.includes(wanted)),
    words,
  );
  await context.serviceWorkers()[0].evaluate(tap, words);
}
