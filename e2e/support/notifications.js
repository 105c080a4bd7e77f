/** Waits for a notification whose title has `words`, and taps it. */
export async function tapNotification({ context }, words = '') {
  const [worker] = context.serviceWorkers();
  await worker.evaluate(async wanted => {
    let notification;
    while (!notification) {
      const shown = await self.registration.getNotifications();
      notification = shown.find(({ title }) => title.includes(wanted));
    }
    self.dispatchEvent(
      new self.NotificationEvent('notificationclick', { notification }),
    );
  }, words);
}
