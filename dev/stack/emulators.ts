import { copyFile, mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { LOOPBACK, PROJECT_ID, type Ports } from '../addresses';
import { currentPorts } from './environment';
import { startService, Stop } from './processes';

export interface EmulatorOptions {
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
  /** Leaves Firestore's usual port to the benchmark's meter. */
  metered?: boolean;
}

function emulatorConfig(ports: Ports, { metered }: EmulatorOptions): object {
  const at = (port: number): object => ({ host: LOOPBACK, port });
  return {
    firestore: { rules: path.resolve('firestore.rules') },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: at(ports.auth),
      firestore: {
        ...at(metered ? ports.meteredFirestore : ports.firestore),
        websocketPort: ports.firestoreSocket,
      },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      // Server tests each use a project of their own.
      singleProjectMode: false,
    },
  };
}

async function buildFunctions(folder: string, watch: boolean | undefined): Promise<void> {
  await mkdir(folder, { recursive: true });
  await copyFile('functions/package.json', path.join(folder, 'package.json'));
  const build = await context({
    entryPoints: ['dev/functions/index.ts'],
    outfile: path.join(folder, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await build.rebuild();
  await (watch ? build.watch() : build.dispose());
}

export async function startEmulators(options: EmulatorOptions = {}): Promise<void> {
  const ports = currentPorts();
  const cwd = path.resolve(`.cache/emulators-${ports.hub}`);
  await buildFunctions(path.join(cwd, 'functions'), options.watch);
  await writeFile(path.join(cwd, 'firebase.json'), JSON.stringify(emulatorConfig(ports, options)));
  // The CLI finds its hub through a temporary file named after the project, which stacks must not share.
  const temporary = await mkdtemp(path.join(tmpdir(), 'hairpin-'));
  process.on('exit', () => rmSync(temporary, { recursive: true, force: true }));

  // With the inspector on, all functions share one process instead of starting one per request.
  await startService(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--inspect-functions',
      String(ports.inspector),
    ],
    {
      cwd,
      env: { ...process.env, TMPDIR: temporary },
      ready: /All emulators ready/,
      onLine(line) {
        if (/Failed to load function/.test(line)) throw new Stop(line);
        if (
          /^>|Error/.test(line) &&
          !/Debugger|For help, see|Callable request verification passed/.test(line)
        )
          console.error(`functions ${line}`);
      },
    },
  );
}

/** Loads data with the triggers off, so that a thousand writes do not queue a thousand runs. */
export async function withoutTriggers(load: () => Promise<void>): Promise<void> {
  const hub = `http://${LOOPBACK}:${currentPorts().hub}/functions`;
  await fetch(`${hub}/disableBackgroundTriggers`, { method: 'PUT' });
  await load();
  await fetch(`${hub}/enableBackgroundTriggers`, { method: 'PUT' });
}
