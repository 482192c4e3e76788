import { chunk } from 'es-toolkit';
import type { z } from 'zod';
import type { Identity } from '../../domain/accounts/account';
import type { Contract } from '../../domain/core/contract';
import { answerCall } from '../../functions/src/core/calls';
import type { Server } from '../../functions/src/core/server';
import { stored } from '../../functions/src/core/store';
import type { StandIns } from '../functions/standIns';
import type { Pictures } from './pictures';
import type { Random } from './random';

/** What each area's seed works with. Triggers are off, so a seed derives its own counts. */
export interface Seeding extends StandIns {
  server: Server;
  random: Random;
  pictures: Pictures;
}

/** Writes documents by path. */
export async function writeAll(
  { db }: Server,
  docs: Iterable<readonly [path: string, fields: object]>,
): Promise<void> {
  // The emulator hangs on a commit over 4 MiB, and times out under thousands at once.
  for (const some of chunk([...docs], 250)) {
    const batch = db.batch();
    some.forEach(([path, fields]) => batch.set(db.doc(path), stored(fields)));
    await batch.commit();
  }
}

/** Makes a call through the server's one way in, as a rider or signed out. */
export function callAs<Input extends z.ZodType, Result extends z.ZodType>(
  server: Server,
  identity: Identity | null,
  { name }: Contract<Input, Result>,
  input: z.input<Input>,
  ip = 'local',
): Promise<z.output<Result>> {
  return answerCall(server, { name, input }, { identity, ip }) as Promise<z.output<Result>>;
}
