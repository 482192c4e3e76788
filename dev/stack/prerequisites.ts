import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK } from '../addresses';
import { currentPorts } from './environment';
import { Stop } from './processes';

const BROWSERS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function chromiumPath(): string {
  const found =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    BROWSERS.map((name): string | null => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Stop('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return found;
}

function isFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(): Promise<void> {
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Stop('Java was not found. The Firestore emulator needs Java 17 or later.');
  if (!which.sync('firebase', { nothrow: true }))
    throw new Stop(
      'The Firebase CLI was not found. Install it with: npm install -g firebase-tools@14',
    );
  for (const [name, port] of Object.entries(currentPorts())) {
    if (!(await isFree(port)))
      throw new Stop(
        `Port ${port} (${name}) is in use. Stop what uses it, or move every port with HAIRPIN_PORT_OFFSET=10.`,
      );
  }
}
