import assert from 'node:assert/strict';
import { after } from 'node:test';
import { createScene, startWorld } from './world.js';

export { eventually } from '../../server/test/support/eventually.js';
export * from '../../server/test/support/records.js';

// One server and one browser serve a whole test file.
const world = await startWorld();
after(world.close);

/** A scene for one test, which fails on a page error or a call to another host. */
export async function setUp(t, { server = world.server } = {}) {
  const scene = await createScene({ ...world, server });
  t.after(async () => {
    await Promise.all(scene.phones.map(phone => phone.close()));
    const faults = scene.phones.flatMap(phone => [
      ...phone.pageErrors,
      ...phone.foreignRequests,
    ]);
    assert.deepEqual(
      faults,
      [],
      'The page had an error or called another host',
    );
  });
  return scene;
}
