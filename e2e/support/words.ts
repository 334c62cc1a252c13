import { createRequire } from 'node:module';

// To Node the app is a CommonJS package, so its TypeScript cannot be imported by name.
const require = createRequire(import.meta.url);

export const { en } = require('../../mobile/locales/en');
export const { ja } = require('../../mobile/locales/ja');
