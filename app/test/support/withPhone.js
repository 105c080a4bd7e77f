import { startFakeServer } from './fakeServer';
import { startPhone } from './startPhone';

/**
 * Gives each test of a file a fresh fake server, and a phone that is signed in
 * to it: `const world = withPhone()`, then `world.server` and `world.phone`.
 */
export const withPhone = options => {
  const world = {};
  beforeEach(async () => {
    world.server = await startFakeServer();
    world.phone = await startPhone(world.server, options);
  });
  afterEach(async () => {
    world.phone.kill();
    await world.server.close();
  });
  return world;
};
