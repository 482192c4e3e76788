import {
  BOARD_LENGTH,
  findStandings,
  rideTotalSchema,
  setListed,
  type RideTotal,
  type Standings,
} from '../../../domain/rides/leaderboard';
import { withAuthors, type Authored } from '../accounts/profiles';
import { call } from '../firebase/call';
import { readPage, type Cursor, type Page } from '../firebase/read';

export async function readBoard(
  period: string,
  after: Cursor | null,
): Promise<Page<Authored<RideTotal>>> {
  const { items, next } = await readPage(
    {
      from: 'rideTotals',
      schema: rideTotalSchema,
      where: [
        ['period', '==', period],
        ['listed', '==', true],
        ['km', '>', 0],
      ],
      orderBy: [['km', 'desc']],
      limit: BOARD_LENGTH / 4,
    },
    after,
  );
  return { items: await withAuthors(items), next };
}

export function readStandings(): Promise<Standings> {
  return call(findStandings, {});
}

export function saveListed(listed: boolean): Promise<void> {
  return call(setListed, { listed });
}
