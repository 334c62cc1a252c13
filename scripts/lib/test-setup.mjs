// Vitest and Playwright run this once, before any test starts a server.
export { ensureAirportTable as default } from './build.mjs';
