import { startFakeServer } from '../support/fakeServer';
import { launchApp } from './launchApp';
import { movesOn } from './moves';

// With a cold cache, starting also compiles every library.
const COLD_START_MS = 240_000;

/**
 * One run of the app for a file's tests, signed in as `engineer` or else the
 * fake server's own. A console error fails the test.
 */
export const withApp = ({ seed, engineer } = {}) => {
  const app = {};
  let complaints;

  beforeAll(async () => {
    // Hermes has no plural rules.
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('undefined cannot be used as a constructor');
    });
    complaints = jest.spyOn(console, 'error');
    const server = await startFakeServer();
    await seed?.(server);
    Object.assign(app, { server }, await launchApp(server), movesOn(app));
    await app.signIn(engineer ?? server.engineer);
  }, COLD_START_MS);

  afterEach(() => {
    expect(complaints.mock.calls.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    app.close();
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
    await app.server.close();
  });

  return app;
};
