import { tooLarge } from '../errors.js';

/** Refuses at once what says that it is too big; the rest is counted as it comes. */
export function assertDeclaredSize(declaredBytes, { what, maxBytes }) {
  if (declaredBytes > maxBytes) throw tooLarge(what, maxBytes);
}
