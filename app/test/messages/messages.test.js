/** @jest-environment node */
import {
  selectThreadMessages,
  selectUnreadCount,
} from '../../src/store/messages/selectors';
import { threadOpened } from '../../src/store/messages/slice';
import {
  editReply,
  markThreadRead,
  sendReply,
} from '../../src/store/messages/thunks';
import { signOut } from '../../src/store/session/thunks';
import { withPhone } from '../support/withPhone';

const world = withPhone();
const threadId = () => `general:${world.server.engineer.id}`;
const shown = () => [...world.phone.device.notifications.shown.values()];

const officeWrites = body =>
  world.server.office.put('messages', [
    { id: body, threadId: threadId(), body },
  ]);

const push = async body => {
  await officeWrites(body);
  world.phone.pushChannel.emit({ type: 'changed' });
  await world.phone.settle();
};

test('a thread has one notification, which names its screen and goes once it is read', async () => {
  await push('First');
  await push('Second');
  expect(shown()).toMatchObject([
    {
      title: '2 messages from the office',
      body: 'Second',
      data: { route: 'Thread', params: { threadId: threadId() } },
    },
  ]);

  await world.phone.dispatch(markThreadRead(threadId()));
  await world.phone.settle();
  expect([shown(), world.phone.select(selectUnreadCount)]).toEqual([[], 0]);
});

test('the thread on screen raises no notification', async () => {
  world.phone.dispatch(threadOpened(threadId()));
  await push('Hello');
  expect([shown(), world.phone.select(selectUnreadCount)]).toEqual([[], 1]);
});

test('with no push, a message appears on refresh', async () => {
  await officeWrites('Hello');
  expect(world.phone.select(selectUnreadCount)).toBe(0);
  await world.phone.sync();
  expect(world.phone.select(selectUnreadCount)).toBe(1);
});

test('a double tap on Send makes one reply', async () => {
  const { phone, server } = world;
  await phone.dispatch(editReply(threadId(), ' On my way '));
  await Promise.all([
    phone.dispatch(sendReply(threadId())),
    phone.dispatch(sendReply(threadId())),
  ]);
  await phone.settle();
  expect(await server.office.list('messages')).toMatchObject([
    { body: 'On my way' },
  ]);
  expect(phone.select(selectThreadMessages, threadId())).toHaveLength(1);
  expect(shown()).toEqual([]);
});

test('signing out ends the service and clears notifications', async () => {
  const { held } = world.phone.device.foregroundService;
  await push('Hello');
  expect(held.has('messages')).toBe(true);
  await world.phone.dispatch(signOut());
  expect([held.size, shown()]).toEqual([0, []]);
});
