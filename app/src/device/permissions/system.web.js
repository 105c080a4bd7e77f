import { createListeners } from '../listeners';

const STATUSES = { granted: 'granted', denied: 'blocked', prompt: 'notAsked' };

const askForLocation = () =>
  new Promise(resolve => {
    // The prompt's time does not count, so this times out once it is accepted.
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 1 },
    );
  });

const askForMedia = constraints => async () => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
};

const askForNotifications = async () =>
  (await Notification.requestPermission()) === 'granted';

// No browser gives a page its position in the background.
const permissions = {
  location: { query: 'geolocation', ask: askForLocation },
  camera: { query: 'camera', ask: askForMedia({ video: true }) },
  microphone: { query: 'microphone', ask: askForMedia({ audio: true }) },
  ...('Notification' in window && {
    notifications: { query: 'notifications', ask: askForNotifications },
  }),
};

const changes = createListeners();
const queries = new Map();
// A dismissed prompt, and in Safari a grant for this visit, still read "prompt".
const answers = new Map();

/** The browser's live status, which keeps itself up to date. */
const liveStatus = name => {
  if (!queries.has(name)) {
    const query = navigator.permissions
      .query({ name: permissions[name].query })
      .then(status => {
        status.addEventListener('change', () => {
          answers.delete(name);
          changes.emit();
        });
        return status;
      })
      // Older browsers can prompt for things that they cannot report on.
      .catch(() => ({ state: 'prompt' }));
    queries.set(name, query);
  }
  return queries.get(name);
};

export const check = async name => {
  if (!permissions[name]) return 'unavailable';
  const { state } = await liveStatus(name);
  return (state === 'prompt' && answers.get(name)) || STATUSES[state];
};

export const ask = async name => {
  const status = await check(name);
  if (status !== 'notAsked' && status !== 'denied') return status;
  answers.set(name, (await permissions[name].ask()) ? 'granted' : 'denied');
  return check(name);
};

export const canOpenSettings = false;

export const openSettings = () =>
  Promise.reject(new Error("A page cannot open the browser's settings."));

export const onSettingsChange = changes.add;
