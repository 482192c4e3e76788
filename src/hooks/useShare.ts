import { use } from 'react';
import { usePlatform } from '../context/platform';
import { RouteContext } from '../context/route';
import { useAction } from './data/useAction';

/** Shares the link that opens the current screen. */
export function useShare(): (title: string) => void {
  const { share, linkOrigin } = usePlatform();
  const { path } = use(RouteContext);
  return useAction({
    run: (title: string) => share({ title, url: linkOrigin + path }),
    worksOffline: true,
  }).start;
}
