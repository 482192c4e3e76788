import { existsSync } from 'node:fs';
import { setInterval as every } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE } from '../../domain/core/time';
import { previewOrigin } from '../addresses';
import { control } from '../control';
import { startDemoStack } from '../stack/demoStack';
import { currentPorts } from '../stack/environment';
import { startMetro, warmWebBundle } from '../stack/preview';
import { checkPrerequisites } from '../stack/prerequisites';
import { main, Stop } from '../stack/processes';

main(async () => {
  const { photos, phone, empty } = parseArgs({
    options: { photos: { type: 'string' }, phone: { type: 'boolean' }, empty: { type: 'boolean' } },
  }).values;
  if (photos && !existsSync(photos)) throw new Stop(`--photos: there is no folder ${photos}`);
  const ports = currentPorts();

  await checkPrerequisites();
  await startDemoStack({
    photos,
    empty,
    watch: true,
    serveApp: () => (phone ? startMetro('phone') : startMetro('web').then(warmWebBundle)),
  });
  console.log(`\nHairpin is ready at ${previewOrigin(ports)}\nPress Ctrl-C to stop.`);

  // The emulator never fires schedules.
  let minutes = 0;
  for await (const one of every(MINUTE, 1)) {
    minutes += one;
    await control(ports, { jobs: minutes % 60 === 0 ? ['minute', 'hour'] : ['minute'] }).catch(
      console.error,
    );
  }
});
