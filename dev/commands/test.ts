import { startDemoStack } from '../stack/demoStack';
import { startEmulators } from '../stack/emulators';
import { movePorts } from '../stack/environment';
import { checkIndexes, SERVER_TEST_WORKERS } from '../stack/indexes';
import { checkPrerequisites, chromiumPath } from '../stack/prerequisites';
import { main, runTool, step } from '../stack/processes';

const [part, ...args] = process.argv.slice(2);

const serverTests = (): Promise<void> =>
  step('Rules and function tests', () =>
    runTool('jest', [
      ...args,
      '--selectProjects',
      'server',
      '--maxWorkers',
      String(SERVER_TEST_WORKERS),
    ]),
  );
const journeys = (): Promise<void> =>
  step('Browser journeys', () => runTool('playwright', ['test', ...args]));

const script = (name: string, ...rest: string[]): Promise<void> =>
  runTool('npm', ['run', '--silent', name, '--', ...rest]);

/**
 * Playwright arguments for each batch. The Firestore emulator never releases the listeners of a
 * dropped connection, and slows down as they accumulate, so each batch starts its own emulators.
 */
const JOURNEY_BATCHES = [
  ['--grep-invert', '@screens|@faults'],
  ...['1/4', '2/4', '3/4', '4/4'].map(shard => ['--grep', '@faults', '--shard', shard]),
  ...['1/2', '2/2'].map(shard => ['--grep', '@screens', '--shard', shard]),
];

async function runJourneyBatches(): Promise<void> {
  for (const playwrightArgs of JOURNEY_BATCHES) await script('test:e2e', ...playwrightArgs);
}

async function onEmulators(work: () => Promise<void>): Promise<void> {
  movePorts(10_000);
  await checkPrerequisites();
  await work();
  await step('Indexes', () => checkIndexes());
}

async function everything(): Promise<void> {
  chromiumPath();
  await step('Format', () => runTool('prettier', ['--check', '--log-level', 'warn', '.']));
  await step('Lint', () => script('lint'));
  await step('Types', () => runTool('tsc', []));
  await step('Unused code', () => runTool('knip', []));
  await step('Unit tests', () => script('test:unit'));
  await script('test:server');
  await runJourneyBatches();
}

main(() => {
  if (part === 'server') return onEmulators(() => startEmulators().then(serverTests));
  if (part !== 'e2e') return everything();
  return args.length > 0 ? onEmulators(() => startDemoStack().then(journeys)) : runJourneyBatches();
});
