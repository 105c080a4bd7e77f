import { createHash, randomBytes } from 'node:crypto';

export const sha256 = text => createHash('sha256').update(text).digest('hex');

/** A token or office key. Only its `sha256` is ever stored. */
export const newSecret = prefix =>
  `${prefix}_${randomBytes(32).toString('base64url')}`;

export const newOfficeKey = () => newSecret('fjk');

export const bearerOf = request =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';
