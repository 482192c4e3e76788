import { notifyManager, onlineManager, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { isRefusal } from '../../../domain/core/errors';
import { reconnect } from '../../services/firebase/clients';
import { queryClient } from '../../stores/queries';
import { useAction, type Action } from './useAction';

const UNREACHED: QueryFilters = {
  predicate: query => isRefusal(query.state.error, 'offline') && query.isActive(),
};

function subscribe(onChange: () => void): () => void {
  const stops = [
    onlineManager.subscribe(onChange),
    queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
  ];
  return () => stops.forEach(stop => stop());
}

const isCutOff = (): boolean =>
  !onlineManager.isOnline() || queryClient.getQueryCache().findAll(UNREACHED).length > 0;

/** Whether the phone has no network, or something on screen could not reach the server. */
export function useCutOff(): boolean {
  return useSyncExternalStore(subscribe, isCutOff);
}

/** Reconnects, and loads again whatever could not reach the server. */
export function useRetry(): Action {
  return useAction({
    async run() {
      await reconnect();
      await queryClient.refetchQueries(UNREACHED);
    },
  });
}

export function useOnReconnect(act: () => void): void {
  const onChange = useEffectEvent((online: boolean) => online && act());
  useEffect(() => onlineManager.subscribe(online => onChange(online)), []);
}
