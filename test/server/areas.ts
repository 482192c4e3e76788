import { readdirSync } from 'node:fs';

/**
 * Each file in areas/ exports two things.
 * - `access`: who may make each call, stated apart from the contracts so that a slip in one shows.
 * - `useEverything(kit, leaver, other)`: has `leaver` use every feature of the area, and returns a
 *   function that checks what must be left once they are deleted.
 */
export const AREA_CHECKS = readdirSync(`${__dirname}/areas`).map(file =>
  jest.requireActual(`./areas/${file}`),
);
