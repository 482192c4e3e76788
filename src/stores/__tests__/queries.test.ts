import { QueryObserver } from '@tanstack/react-query';
import { queryClient, reloadQueries } from '../queries';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: async () => null }));

test('a change that is saved during a list’s first load is shown', async () => {
  const saved = [];
  const list = new QueryObserver(queryClient, {
    queryKey: ['comments', 'post'],
    persister: undefined,
    queryFn: () => new Promise(resolve => setTimeout(resolve, 10, [...saved])),
  });
  const leave = list.subscribe(() => undefined);

  saved.push('Lovely light');
  await reloadQueries(['comments']);

  expect(list.getCurrentResult().data).toEqual(['Lovely light']);
  leave();
  queryClient.clear();
});
