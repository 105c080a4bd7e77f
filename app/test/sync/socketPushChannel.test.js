import { createSocketPushChannel } from '../../src/api/socketPushChannel';
import { createManualClock } from '../support/manualClock';

let clock;
let channel;
let sockets;
let heard;

const openSocket = url => {
  const socket = {
    url,
    sent: [],
    send: text => socket.sent.push(JSON.parse(text)),
    close: () => (socket.isClosed = true),
  };
  sockets.push(socket);
  return socket;
};
const latest = () => sockets.at(-1);
const receive = type => latest().onmessage({ data: JSON.stringify({ type }) });
const accept = () => {
  latest().onopen();
  receive('ready');
};

beforeEach(() => {
  clock = createManualClock();
  sockets = [];
  heard = [];
  channel = createSocketPushChannel({
    serverUrl: 'https://fieldjob.test',
    clock,
    openSocket,
  });
  channel.onOpen(() => heard.push('open'));
  channel.onMessage(({ type }) => heard.push(type));
  channel.register('secret');
  accept();
});

test('the token goes in the first message, never in the URL', () => {
  expect(latest().url).toBe('wss://fieldjob.test/push');
  expect(latest().sent).toEqual([{ type: 'hello', token: 'secret' }]);
});

test('changes are delivered, and anything else is ignored', () => {
  latest().onmessage({ data: '<html>' });
  receive('changed');
  expect(heard).toEqual(['open', 'changed']);
});

test('a socket that answers its pings is kept, and a silent one replaced', async () => {
  await clock.advance(25_000);
  expect(latest().sent.at(-1)).toEqual({ type: 'ping' });
  receive('pong');
  await clock.advance(30_000);
  expect(sockets).toHaveLength(1);

  await clock.advance(6000);
  expect(sockets[0].isClosed).toBe(true);
  accept();
  expect(heard).toEqual(['open', 'open']);
});

test('redialling slows down, until the connection is known to be back', async () => {
  for (const longest of [1000, 2000, 5000, 15_000]) {
    const count = sockets.length;
    latest().onclose({ code: 1006 });
    await clock.advance(longest / 2 - 1);
    expect(sockets).toHaveLength(count);
    await clock.advance(longest / 2 + 1);
    expect(sockets).toHaveLength(count + 1);
  }
  latest().onclose({ code: 1006 });
  channel.wake();
  expect(sockets).toHaveLength(6);
});

test('the end of access is reported', () => {
  latest().onclose({ code: 4401 });
  expect(heard).toEqual(['open', 'revoked']);
});

test('a closed channel stays closed', async () => {
  channel.close();
  channel.wake();
  await clock.advance(600_000);
  expect(sockets).toMatchObject([{ isClosed: true }]);
});
