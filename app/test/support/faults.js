import { DAY_MS } from '@fieldjob/domain/dates';

// A fault is `(request, send) => reply`, where `send()` asks the real server.

const noAnswer = () => {
  throw Object.assign(new Error('timeout exceeded'), { code: 'ECONNABORTED' });
};

export const timeOut = noAnswer;

export const loseReply = (request, send) => send().then(noAnswer);

export const sendTwice = (request, send) => send().then(send);

export const answerStatus = status => () => ({
  status,
  data: JSON.stringify({ error: { code: 'fault', message: `A ${status}.` } }),
});

export const wifiLoginPage = () => ({
  status: 200,
  data: '<!doctype html><h1>Sign in to the Wi-Fi</h1>',
});

/** Answers a push with 409, as if the office had got to every ticket first. */
export const conflict = ({ body }) => ({
  status: 409,
  data: JSON.stringify({
    epoch: body.epoch,
    serverTime: new Date().toISOString(),
    results: body.writes.map(({ clientId }) => ({
      clientId,
      outcome: 'conflict',
    })),
  }),
});

/** A slow answer: `reached` resolves when it is asked for, and `release()` gives it. */
export const slow = () => {
  let reach;
  let release;
  const reached = new Promise(resolve => (reach = resolve));
  const released = new Promise(resolve => (release = resolve));
  const fault = async (request, send) => {
    const reply = await send();
    reach();
    await released;
    return reply;
  };
  return Object.assign(fault, { reached, release });
};

/** The server answers as if it were this many days from now. */
export const daysLater = days => async (request, send) => {
  const { status, data } = await send();
  const serverTime = new Date(Date.now() + days * DAY_MS).toISOString();
  return { status, data: JSON.stringify({ ...JSON.parse(data), serverTime }) };
};
