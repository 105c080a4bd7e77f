import { createPushChannel } from './pushChannel';

const PING_AFTER_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;
const RECONNECT_DELAYS_MS = [1000, 2000, 5000, 15_000, 60_000];
const ACCESS_ENDED = 4401;

const parse = text => {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
};

/** The backend's own transport: a WebSocket with a heartbeat, that reconnects. */
export const createSocketPushChannel = ({
  serverUrl,
  clock,
  openSocket = url => new WebSocket(url),
}) =>
  createPushChannel(({ deliver, opened }) => {
    let token = null;
    let socket = null;
    let failures = 0;
    let cancelTimer = () => {};

    const wait = (ms, callback) => {
      cancelTimer();
      cancelTimer = clock.after(ms, callback);
    };
    const send = message => socket.send(JSON.stringify(message));

    const hangUp = () => {
      cancelTimer();
      if (!socket) return;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    };

    const redialLater = () => {
      hangUp();
      const delay = RECONNECT_DELAYS_MS[failures] ?? RECONNECT_DELAYS_MS.at(-1);
      failures += 1;
      // Spread out, so that a restarted server is not met by every phone at once.
      wait(delay * (1 - Math.random() / 2), dial);
    };

    const ping = () => {
      send({ type: 'ping' });
      wait(ANSWER_WITHIN_MS, redialLater);
    };

    const dial = () => {
      hangUp();
      socket = openSocket(`${serverUrl.replace(/^http/, 'ws')}/push`);
      wait(ANSWER_WITHIN_MS, redialLater);
      socket.onopen = () => send({ type: 'hello', token });
      socket.onmessage = ({ data }) => {
        const message = parse(data);
        wait(PING_AFTER_MS, ping);
        if (message.type === 'changed') deliver(message);
        if (message.type === 'ready') {
          failures = 0;
          opened();
        }
      };
      socket.onclose = ({ code }) => {
        redialLater();
        if (code === ACCESS_ENDED) deliver({ type: 'revoked' });
      };
    };

    return {
      connect(sessionToken) {
        token = sessionToken;
        dial();
      },
      wake() {
        if (token && !socket) dial();
      },
      close() {
        token = null;
        hangUp();
      },
    };
  });
