import { MINUTE } from '../../../domain/core/time';
import {
  BOARD_LENGTH,
  periodOf,
  ranked,
  type Board,
  type RideTotal,
  type Standings,
} from '../../../domain/rides/leaderboard';
import type { Authored } from '../../services/accounts/profiles';
import { readBoard, readStandings, saveListed } from '../../services/rides/leaderboard';
import { useAction, type Action } from '../data/useAction';
import { useDerived, useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useNow } from '../useNow';

export type Placing = Authored<RideTotal> & { rank: number };

export function useBoard(board: Board, enabled: boolean): Paged<Placing> {
  const period = periodOf(board, useNow(MINUTE));
  const pages = usePages({
    key: ['leaderboard', period],
    shared: true,
    enabled,
    load: after => readBoard(period, after),
  });
  const { data } = useDerived(pages, ranked<Authored<RideTotal>>);
  return {
    ...pages,
    data,
    loadMore: data && data.length < BOARD_LENGTH ? pages.loadMore : undefined,
  };
}

export function useStandings(): Loadable<Standings> {
  return useLoad({ key: ['standings'], load: readStandings });
}

export function useSetListed(): Action<boolean> {
  return useAction({ run: saveListed, refresh: [['standings'], ['leaderboard'], ['profile']] });
}
