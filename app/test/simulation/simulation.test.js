import fc from 'fast-check';
import * as outbox from '../../src/sync/outbox';
import { startFakeServer } from '../support/fakeServer';
import { scriptsFor } from './actions';
import { PHONES, simulate } from './simulate';

const RUNS = Number(process.env.FIELDJOB_SIMULATION_RUNS ?? 100);
const SEED = Number(process.env.FIELDJOB_SIMULATION_SEED ?? 1);

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

const keepsItsPromises = () =>
  fc.asyncProperty(scriptsFor(PHONES), script => simulate(server, script));

test(
  `in ${RUNS} faulty days, nothing saved is lost, doubled or shown to another engineer`,
  () => fc.assert(keepsItsPromises(), { numRuns: RUNS, seed: SEED }),
  60_000 + RUNS * 2000,
);

test.each([
  ['forgets a refused write', write => write.state === 'refused'],
  ['forgets a held write on release', write => write.state === 'pending'],
])('the simulation fails when the outbox %s', async (name, isForgotten) => {
  const { putWrite, dropWrite } = outbox;
  jest
    .spyOn(outbox, 'putWrite')
    .mockImplementation(write =>
      isForgotten(write) ? dropWrite(write) : putWrite(write),
    );
  const { failed, errorInstance } = await fc.check(keepsItsPromises(), {
    seed: SEED,
    endOnFailure: true,
  });
  expect(failed).toBe(true);
  expect(errorInstance.message).toMatch(/toHaveLength/);
});
