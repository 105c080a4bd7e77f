import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { ApiError } from '../errors.js';

const DEFAULT_COST = 2 ** 15;
const KEY_BYTES = 32;
// Half of Node's thread pool, so that uploads and downloads keep the rest.
const AT_ONCE = 2;
const MAX_WAITING = 200;

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
    cost,
    maxmem: 2 ** 20 + cost * 2048,
  });

export function createPasswords(cost = DEFAULT_COST) {
  const waiting = [];
  let running = 0;

  async function inTurn(work) {
    if (running < AT_ONCE) running += 1;
    else await new Promise(resolve => waiting.push(resolve));
    try {
      return await work();
    } finally {
      if (waiting.length) waiting.shift()();
      else running -= 1;
    }
  }

  async function hash(password) {
    const salt = randomBytes(16).toString('hex');
    const key = await inTurn(() => derive(password, salt, cost));
    return ['scrypt', cost, salt, key.toString('hex')].join('$');
  }

  /** Queues only a few at a time, so that sign-ins get their turns in between. */
  async function hashAll(passwords) {
    const hashes = [];
    for (let start = 0; start < passwords.length; start += AT_ONCE) {
      const some = passwords.slice(start, start + AT_ONCE);
      hashes.push(...(await Promise.all(some.map(hash))));
    }
    return hashes;
  }

  /** Without a stored hash it takes just as long, so timing reveals no e-mail. */
  async function verify(password, stored) {
    if (waiting.length >= MAX_WAITING) {
      throw new ApiError(
        429,
        'busy',
        'Too many people are signing in at once. Try again in a moment.',
      );
    }
    const [, storedCost = cost, salt = '', key] = stored?.split('$') ?? [];
    const derived = await inTurn(() =>
      derive(password, salt, Number(storedCost)),
    );
    return Boolean(key) && timingSafeEqual(derived, Buffer.from(key, 'hex'));
  }

  return { hashAll, verify };
}
