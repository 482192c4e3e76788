import { cappedShelf } from '../cappedShelf';
import { riderShelf, shelf } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const held = async (cache, names) =>
  (await Promise.all([...names].map(async name => ((await cache.getItem(name)) ? name : '')))).join(
    '',
  );

test('evicts what was used longest ago, across a restart, and never a draft', async () => {
  await riderShelf('me').setItem('drafts', 'x'.repeat(500));
  const cache = cappedShelf(shelf('cache'), 100);
  for (const name of 'abcd') await cache.setItem(name, 'x'.repeat(25));
  await cache.getItem('a');
  await cache.setItem('e', 'x'.repeat(25));

  const restarted = cappedShelf(shelf('cache'), 100);
  await restarted.setItem('f', 'x'.repeat(25));
  expect(await held(shelf('cache'), 'abcdef')).toBe('adef');
  expect(await riderShelf('me').getItem('drafts')).toHaveLength(500);
});

test('starts afresh from a damaged index', async () => {
  await shelf('damaged').setItem('index', '{not json');
  const cache = cappedShelf(shelf('damaged'), 100);
  await cache.setItem('a', 'x');
  expect(await held(cache, 'a')).toBe('a');
});
