import { QueryObserver } from '@tanstack/react-query';
import { queryClient, reloadQueries } from '../queries';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: async () => null }));

afterEach(() => queryClient.clear());

/** Like Firestore, the returned function shares one request among concurrent callers. */
function createSharedReader(serverRows) {
  let pendingRequest;
  return () => {
    pendingRequest ??= new Promise(resolve => setTimeout(resolve, 10, [...serverRows])).finally(
      () => {
        pendingRequest = undefined;
      },
    );
    return pendingRequest;
  };
}

test.each([
  ['first load', undefined],
  ['refetch', []],
])('reloadQueries returns a change that was saved during a %s', async (_, initialData) => {
  const serverRows = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['comments', 'post'],
    persister: undefined,
    staleTime: 0,
    initialData,
    queryFn: createSharedReader(serverRows),
  });
  const unsubscribe = observer.subscribe(() => undefined);

  serverRows.push('Lovely light');
  await reloadQueries(['comments']);

  expect(observer.getCurrentResult().data).toEqual(['Lovely light']);
  unsubscribe();
});
