import type { Cadence, Server } from './server';
import { settleAll } from './walk';

export function runJobs(server: Server, cadences: readonly Cadence[]): Promise<void> {
  const due = server.areas
    .flatMap(area => area.jobs ?? [])
    .filter(job => cadences.includes(job.every));
  return settleAll(
    due.map(job =>
      job.run(server).catch((cause: unknown) => {
        throw new Error(`Job ${job.name}: ${String(cause)}`, { cause });
      }),
    ),
  );
}
