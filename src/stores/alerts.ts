import { z } from 'zod';
import { riderStore } from './kept';

/** The time of the newest notice that this phone has raised, so that none is raised twice. */
export const alertsStore = riderStore('alerts', z.object({ raisedUpTo: z.number().catch(0) }));
