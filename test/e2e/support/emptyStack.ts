import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { LOOPBACK, portsAt, previewOrigin, PROJECT_ID } from '../../../dev/addresses';

/** A second `npm run dev`, with nothing in its database. */
export async function startEmptyStack() {
  const offset = Number(process.env.HAIRPIN_PORT_OFFSET ?? 0) + 5000;
  const ports = portsAt(offset);
  const env = {
    ...process.env,
    HAIRPIN_PORT_OFFSET: String(offset),
    GOOGLE_CLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  };
  const dev = spawn('tsx', ['dev/commands/dev.ts', '--empty'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(dev, 'exit');
  await new Promise((ready, failed) => {
    createInterface({ input: dev.stdout }).on(
      'line',
      line => line === `Hairpin is ready at ${previewOrigin(ports)}` && ready(line),
    );
    exited.then(() => failed(new Error('The empty stack did not start')));
  });

  return {
    baseURL: previewOrigin(ports),
    grantStaff: email => promisify(execFile)('npm', ['run', 'grant-staff', '--', email], { env }),
    ports,
    stop: () => dev.kill('SIGINT') && exited,
  };
}
