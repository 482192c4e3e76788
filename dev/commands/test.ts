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

async function everything(): Promise<void> {
  chromiumPath();
  await step('Format', () => runTool('prettier', ['--check', '--log-level', 'warn', '.']));
  await step('Lint', () => runTool('npm', ['run', '--silent', 'lint']));
  await step('Types', () => runTool('tsc', []));
  await step('Unused code', () => runTool('knip', []));
  await step('Unit tests', () => runTool('npm', ['run', '--silent', 'test:unit']));
  await startDemoStack();
  await serverTests();
  await journeys();
}

main(async () => {
  movePorts(10_000);
  await checkPrerequisites();
  if (part === 'server') await startEmulators().then(serverTests);
  else if (part === 'e2e') await startDemoStack().then(journeys);
  else await everything();
  await step('Indexes', () => checkIndexes());
});
