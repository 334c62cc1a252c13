import { hash, randomBytes, randomInt } from 'node:crypto';

/** No 0, 1, I, L or O, which people misread. */
const READABLE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const readableCode = (length: number) =>
  Array.from({ length }, () => READABLE_CHARACTERS[randomInt(READABLE_CHARACTERS.length)]).join('');

export const randomToken = (bytes: number) => randomBytes(bytes).toString('base64url');

/** For random secrets. Passwords need a slow hash. */
export const digest = (text: string) => hash('sha256', text, 'base64url');

/** Short, since it only has to tell one edition of a text from another. */
export const contentVersion = (text: string) => digest(text).slice(0, 8);
