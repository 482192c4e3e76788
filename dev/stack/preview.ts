import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK, previewOrigin } from '../addresses';
import { currentPorts } from './environment';
import { runTool, startService, Stop } from './processes';

/** Serves a dev entry through Metro, which reloads it as the source changes. */
export function startMetro(entry: 'web' | 'phone'): Promise<void> {
  return startService(
    'expo',
    [
      'start',
      '--localhost',
      '--port',
      String(currentPorts().web),
      entry === 'web' ? '--web' : '--dev-client',
    ],
    {
      cwd: `dev/${entry}`,
      ready: /Waiting on/,
      onLine: line => /error/i.test(line) && console.error(`metro ${line}`),
    },
  );
}

/** Has Metro build the web bundle now, so that the first visit does not wait for it. */
export async function warmWebBundle(): Promise<void> {
  const origin = previewOrigin(currentPorts());
  const script = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text())?.[1];
  const bundle = await fetch(origin + String(script));
  const text = await bundle.text();
  if (!bundle.ok) throw new Stop(`The app did not build:\n${text.slice(0, 2000)}`);
}

/** Builds the web preview as for a release, and serves the files. */
export async function serveBuiltPreview(): Promise<void> {
  const { web } = currentPorts();
  const folder = path.resolve(`dev/web/.cache/${web}`);
  await runTool('expo', ['export', '--platform', 'web', '--output-dir', folder], {
    cwd: 'dev/web',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(
    createServer(sirv(folder, { single: true, dev: true, etag: true })).listen(web, LOOPBACK),
    'listening',
  );
}
