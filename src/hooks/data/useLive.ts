import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { firstValue, type Feed } from '../../services/firebase/listen';
import { persister, queryClient } from '../../stores/queries';
import { useLoad, useQueryKey, type Loadable, type LoadOptions } from './useLoad';

/** Like `useLoad`, and then follows changes. A listener that fails starts again after the next good load. */
export function useLive<Data>({
  feed,
  ...options
}: LoadOptions & { feed: Feed<Data> }): Loadable<Data> {
  const loaded = useLoad({ ...options, staleTime: 0, load: () => firstValue(feed) });
  const queryKey = useQueryKey(options);
  const [failures, setFailures] = useState(0);

  const listen = useEffectEvent(() =>
    feed(
      value => {
        queryClient.setQueryData(queryKey, value);
        void persister.persistQueryByKey(queryKey, queryClient);
      },
      () => void loaded.reload().then(() => setFailures(count => count + 1)),
    ),
  );
  const listening = options.enabled !== false && !loaded.error;
  const keyHash = hashKey(queryKey);
  useEffect(() => (listening ? listen() : undefined), [listening, keyHash, failures]);
  return loaded;
}
