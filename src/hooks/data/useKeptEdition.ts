import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { KeptEdition } from '../../services/firebase/keptEdition';
import { checkOnline } from '../../stores/connection';
import { queryClient } from '../../stores/queries';
import type { Loadable } from './useLoad';

interface Manifest {
  partIds: string[];
}

/** Opens the phone's copy, which needs no network and stays in use while a newer one downloads. */
export function useKeptEdition<Whole>(
  edition: KeptEdition<Whole>,
  latest: Manifest | undefined,
  readManifest: () => Promise<Manifest>,
): Loadable<Whole> {
  const queryKey = [edition.name];
  const { data, error, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const open = async (partIds: string[]): Promise<{ version: string; whole: Whole }> => ({
        version: partIds.join(),
        whole: await edition.load(partIds),
      });
      const keptIds = queryClient.getQueryData(queryKey) ? null : await edition.keptPartIds();
      // A damaged copy may name parts that the server has since replaced.
      const kept = keptIds && (await open(keptIds).catch(() => null));
      if (kept) return kept;
      checkOnline();
      return open((await readManifest()).partIds);
    },
    persister: undefined,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const published = latest?.partIds.join();
  const outdated = !!data && published !== undefined && data.version !== published;
  useEffect(() => {
    if (outdated) void refetch({ cancelRefetch: false });
  }, [outdated, published, refetch]);
  return { data: data?.whole, error, reload: refetch };
}
