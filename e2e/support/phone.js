import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { SITE } from '../../server/test/support/records.js';
import { noteNotifications } from './notifications.js';

const PATIENCE_MS = 20_000;
const SCREENSHOTS =
  process.env.FIELDJOB_SCREENSHOTS ??
  fileURLToPath(new URL('../../build/screenshots', import.meta.url));

const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['geolocation', 'camera', 'microphone', 'notifications'],
};

const coordinates = ({ lat, lng, accuracy = 10 }) => ({
  latitude: lat,
  longitude: lng,
  accuracy,
});

// Runs in the page. A receiver dates each fix as it takes it, by the phone's
// clock, where Playwright's position keeps the real time at which it was set.
function dateFixesLikeGps() {
  const { geolocation } = navigator;
  const watch = geolocation.watchPosition.bind(geolocation);
  geolocation.watchPosition = (report, ...rest) =>
    watch(({ coords }) => report({ coords, timestamp: Date.now() }), ...rest);
}

/** Collects what must never happen: an error in the page, or a call to another host. */
function watchForFaults(context, serverUrl) {
  const pageErrors = [];
  const foreignRequests = [];
  context.on('weberror', event => pageErrors.push(event.error().stack));
  context.on('console', message => {
    // The browser's own notes, as on a failed request, have no arguments.
    if (message.type() === 'error' && message.args().length > 0)
      pageErrors.push(message.text());
  });
  context.on('request', request => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl)
      foreignRequests.push(request.url());
  });
  return { pageErrors, foreignRequests };
}

/** Sets the browser's text size, as the system's is set on a phone: 2 is 200%. */
async function scaleText(page, scale) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * scale },
  });
}

/** A phone of its own, not yet on any page. Other options are Playwright's context options. */
export async function newPhone(
  browser,
  serverUrl,
  { position = SITE, textScale, ...options } = {},
) {
  const context = await browser.newContext({
    ...PHONE,
    ...(position && { geolocation: coordinates(position) }),
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.addInitScript(dateFixesLikeGps);
  await context.addInitScript(noteNotifications);
  const faults = watchForFaults(context, serverUrl);
  const page = await context.newPage();
  if (textScale) await scaleText(page, textScale);

  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const button = name => role('button', name);
  const field = name =>
    page.getByLabel(name, { exact: true }).filter({ visible: true });
  const text = words => page.getByText(words).filter({ visible: true });

  /** Taps the button of that name: the open sheet's, when there is one. */
  const tap = async name => {
    const inSheet = page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true });
    await button(name).first().waitFor();
    await ((await inSheet.count()) > 0 ? inSheet : button(name)).tap();
  };

  const enterDetails = async ({ email, password }) => {
    await field('Work e-mail').fill(email);
    await field('Password').fill(password);
    await tap('Sign in');
  };

  return {
    ...faults,
    context,
    page,
    role,
    button,
    field,
    text,
    tap,
    enterDetails,
    open: () => page.goto(serverUrl),
    reload: () => page.reload(),
    see: words => text(words).first().waitFor(),
    seeNo: words => text(words).first().waitFor({ state: 'detached' }),
    moveTo: place => context.setGeolocation(coordinates(place)),
    goOnline: () => context.setOffline(false),
    screenshot: name =>
      page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`) }),
    close: () => context.close(),

    async signIn(engineer) {
      await enterDetails(engineer);
      await field('Work e-mail').waitFor({ state: 'detached' });
    },

    /** Waits for the service worker first, so that a reload then works. */
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);
    },

    /** Sends the app to the background, or brings it back. */
    setOnScreen: isOnScreen =>
      page.evaluate(
        value => {
          Object.defineProperty(document, 'visibilityState', {
            value,
            configurable: true,
          });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isOnScreen ? 'visible' : 'hidden',
      ),
  };
}
