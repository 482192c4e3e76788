import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUT = '.cache/bundle';
const MAX_BYTECODE_MB = 7;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const problems: string[] = [];

function run(command: string, ...args: string[]): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(command, args, {
    env,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

/** Prints a bundle's size, and notes any source in it that is meant only for development. */
function inspect(title: string, file: string, sourceMap: string): number {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as { sources: string[] };
  const own = sources
    .map(source => source.replace(process.cwd(), ''))
    .filter(source => !source.includes('node_modules'));
  if (!own.some(source => source.includes('domain/')))
    problems.push(`${title}: its source map names none of our files`);
  problems.push(
    ...own
      .filter(source => /(^|\/)(dev|test|__tests__)\//.test(source))
      .map(source => `${title} contains ${source}`),
  );
  const megabytes = statSync(file).size / 1e6;
  console.log(`${title}: ${megabytes.toFixed(2)} MB, ${own.length} of our modules`);
  return megabytes;
}

function bundleApp(platform: string): void {
  const script = path.resolve(OUT, `${platform}.js`);
  run(
    'expo',
    'export:embed',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    script,
    '--sourcemap-output',
    `${script}.map`,
  );
  run(HERMESC, '-w', '-O', '-output-source-map', '-emit-binary', '-out', `${script}.hbc`, script);
  if (inspect(`${platform} bytecode`, `${script}.hbc`, `${script}.map`) > MAX_BYTECODE_MB)
    problems.push(`The ${platform} bytecode is over ${MAX_BYTECODE_MB} MB`);
}

/** Every dependency that has native code must be one that autolinking finds. */
function checkAutolinking(platform: string): void {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: object;
  };
  const native = Object.keys(dependencies).filter(name =>
    statSync(`node_modules/${name}/${platform}`, { throwIfNoEntry: false }),
  );
  const linked = ['resolve', 'react-native-config']
    .map(query =>
      run(
        'expo-modules-autolinking',
        query,
        '--platform',
        platform === 'ios' && query === 'resolve' ? 'apple' : platform,
        '--json',
      ),
    )
    .join();
  problems.push(
    ...native
      .filter(name => !linked.includes(`"${name}"`))
      .map(name => `${name} is not linked on ${platform}`),
  );
  console.log(`${platform} autolinking: ${native.length} native libraries`);
}

mkdirSync(OUT, { recursive: true });
run('expo-modules-autolinking', 'verify');
for (const platform of ['android', 'ios']) {
  checkAutolinking(platform);
  bundleApp(platform);
}
run('npm', 'run', 'build:functions');
inspect('functions', 'functions/lib/index.js', 'functions/lib/index.js.map');
// Loading them proves that each function can be defined with no settings at hand, as at a deploy.
console.log(
  `functions export: ${run('node', '--print', "Object.keys(require('./functions')).join(', ')").trim()}`,
);

problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
