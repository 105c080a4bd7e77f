import { escapeHtml } from '../escapeHtml';

// notifee reads a title or a body as HTML on Android.
const asHtml = text => text && escapeHtml(text).replace(/\n/g, '<br>');

/** What every Android notification shares. MainApplication.kt makes the channels. */
export const androidContent = ({ title, body }, options) => ({
  title: asHtml(title),
  body: asHtml(body),
  android: {
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    ...options,
  },
});
