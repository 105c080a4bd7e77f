import assert from 'node:assert/strict';
import { eventually } from '../../server/test/support/eventually.js';

// Runs in the service worker.
async function tapIfShown(words) {
  const shown = await self.registration.getNotifications();
  const notification = shown.find(({ title }) => title.includes(words));
  if (!notification) return false;
  self.dispatchEvent(
    new self.NotificationEvent('notificationclick', { notification }),
  );
  return true;
}

/** Waits for a notification whose title has `words`, and taps it. */
export const tapNotification = ({ context }, words = '') =>
  eventually(async () => {
    const [worker] = context.serviceWorkers();
    assert.ok(
      await worker.evaluate(tapIfShown, words),
      `No notification says "${words}"`,
    );
  });
