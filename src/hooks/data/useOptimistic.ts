import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { checkOnline } from '../../stores/connection';
import { showToast } from '../../stores/overlays';
import { queryClient, reloadQueries } from '../../stores/queries';
import { errorText } from '../../utils/errorText';
import type { LoadOptions } from './useLoad';

type Change<Data> = (
  show: (current: Data) => Data,
  save: () => Promise<unknown>,
  /** With `reload` off, the data is read again only after a failure. */
  options?: { reload: boolean },
) => void;

/** Shows a change at once in whatever is loaded under `key`, and takes it back if saving fails. */
export function useOptimistic<Data>({ key }: Pick<LoadOptions, 'key'>): Change<Data> {
  const loaded = { queryKey: key };
  const { mutate } = useMutation({
    mutationKey: key,
    // Quick taps are saved in the order in which they were made.
    scope: { id: String(key) },
    mutationFn: async ([, save]: Parameters<Change<Data>>) => {
      checkOnline();
      await save();
    },
    onMutate([show]) {
      const applyChange = (): void => {
        queryClient.setQueriesData<Data>(loaded, current =>
          current === undefined ? current : show(current),
        );
      };
      const before = queryClient.getQueriesData<Data>(loaded);
      applyChange();
      // A response that is in flight may predate the change, so `show` must be idempotent.
      const inFlight = queryClient.getQueryCache().findAll({ ...loaded, fetchStatus: 'fetching' });
      for (const query of inFlight) query.promise?.then(applyChange, noop);
      return before;
    },
    onError(error, _, before) {
      before?.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
      showToast(errorText(error), 'bad');
    },
    onSettled(_, error, [, , options]) {
      if (options?.reload === false ? error : queryClient.isMutating({ mutationKey: key }) === 1)
        void reloadQueries(key);
    },
  });
  return (...change) => mutate(change);
}
