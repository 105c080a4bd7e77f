import { answerStatus } from '../support/faults';
import { withPhone } from '../support/withPhone';
import { note, receiveTicket, submit } from '../support/work';

const world = withPhone();

const said = () => world.phone.announced.splice(0);

test('losing the signal and reaching the office again are each announced once', async () => {
  await world.phone.setOnline(false);
  await world.phone.sync();
  expect(said()).toEqual(['Offline. You can keep working']);

  await world.phone.setOnline(true);
  expect(said()).toEqual(['In touch with the office again']);
});

test('a failing sync is announced once, however often it is tried', async () => {
  for (let tries = 0; tries < 2; tries++) {
    world.server.fail('/sync', answerStatus(500));
    await world.phone.sync();
  }
  expect(said()).toEqual(["Can't sync just now. You can keep working"]);

  await world.phone.sync();
  expect(said()).toEqual(['In touch with the office again']);
});

test('a new ticket and a refused write are announced', async () => {
  const ticket = await receiveTicket(world);
  world.server.fail('/sync/push', answerStatus(413));
  await submit(world.phone, note(ticket));
  await world.phone.sync();

  expect(said()).toEqual([
    'New ticket T-1001',
    '1 item was not accepted. Settings says why',
  ]);
});
