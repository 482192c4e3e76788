import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { QUIET_TOOLS } from './environment';

/** A failure that its message explains in full, so no stack trace is printed. */
export class Stop extends Error {}

const running = new Set<ChildProcess>();
let stopping = false;

/** Each child leads its own process group, so stopping it also stops whatever it started. */
function launch(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, {
    ...options,
    detached: true,
    env: { ...process.env, ...QUIET_TOOLS, ...options.env },
  });
  running.add(child);
  return child;
}

function signalGroup({ pid }: ChildProcess, signal: NodeJS.Signals | 0): boolean {
  try {
    return pid !== undefined && process.kill(-pid, signal);
  } catch {
    return false;
  }
}

async function stop(child: ChildProcess): Promise<void> {
  running.delete(child);
  const alive = child.exitCode === null && child.signalCode === null;
  if (signalGroup(child, 'SIGINT') && alive)
    await Promise.race([once(child, 'exit'), sleep(15_000)]);
  signalGroup(child, 'SIGKILL');
}

async function exit(code: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  await Promise.all([...running].map(stop));
  process.exit(code);
}

/** Runs a command's work, then stops every process that it started, also on Ctrl-C or a failure. */
export function main(work: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exit(130));
  const fail = (error: unknown): void => {
    if (!stopping) console.error(error instanceof Stop ? `\n${error.message}` : error);
    void exit(1);
  };
  process.on('uncaughtException', fail);
  work().then(() => exit(0), fail);
}

/** Runs a tool to its end, showing its output. */
export async function runTool(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = launch(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  await once(child, 'exit');
  running.delete(child);
  if (child.exitCode !== 0) throw new Stop(`${[command, ...args].join(' ')} failed.`);
}

export interface ServiceOptions extends SpawnOptions {
  /** The line of output which says that it has started. */
  ready: RegExp;
  onLine?: (line: string) => void;
}

/** Starts something that keeps running. If it ends by itself, so does the command. */
export function startService(
  command: string,
  args: string[],
  { ready, onLine, ...options }: ServiceOptions,
): Promise<void> {
  const child = launch(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let lastLines: string[] = [];
  child.on('close', () => {
    if (!stopping) throw new Stop(`${command} stopped:\n${lastLines.join('\n')}`);
  });
  return new Promise(resolve => {
    for (const input of [child.stdout, child.stderr].filter(stream => stream !== null)) {
      createInterface({ input }).on('line', styled => {
        const line = stripVTControlCharacters(styled);
        lastLines = [...lastLines.slice(-20), line];
        onLine?.(line);
        if (ready.test(line)) resolve();
      });
    }
  });
}

export async function step<Result>(title: string, work: () => Promise<Result>): Promise<Result> {
  const began = performance.now();
  console.log(`… ${title}`);
  const result = await work();
  console.log(`✓ ${title} (${((performance.now() - began) / 1000).toFixed(0)} s)`);
  return result;
}
