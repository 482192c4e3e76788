import { round } from 'es-toolkit';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  BOARDS,
  findStandings,
  periodOf,
  rideTotalSchema,
  setListed,
  type Board,
  type Standings,
} from '../../../domain/rides/leaderboard';
import type { RideSummary } from '../../../domain/rides/track';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { parseIfPresent } from '../core/store';

const NOTHING_YET = { km: 0, rides: 0, listed: true };

function totalRef({ db }: Server, period: string, uid: string): DocumentReference {
  return db.doc(`rideTotals/${period}_${uid}`);
}

/** Adds a ride to its rider's totals, or takes it back. It reads, so it comes before the transaction's other writes. */
export async function countWithin(
  transaction: Transaction,
  server: Server,
  { userId, distanceKm, startedAt }: RideSummary & { userId: string },
  sign: 1 | -1,
): Promise<void> {
  const month = periodOf('month', startedAt);
  const found = await transaction.getAll(
    totalRef(server, 'all', userId),
    totalRef(server, month, userId),
  );
  const [allTime = NOTHING_YET, monthly = NOTHING_YET] = found.map(
    total => parseIfPresent(total, rideTotalSchema) ?? undefined,
  );
  const moved = (km: number): number => round(km + sign * distanceKm, 3);

  for (const [period, { km, rides }] of [
    ['all', allTime],
    [month, monthly],
  ] as const)
    transaction.set(totalRef(server, period, userId), {
      userId,
      period,
      km: moved(km),
      rides: rides + sign,
      listed: allTime.listed,
    });
  transaction.update(server.db.doc(`users/${userId}`), {
    totalKm: allTime.listed ? moved(allTime.km) : null,
  });
}

async function standingOn(server: Server, board: Board, uid: string): Promise<Standings[Board]> {
  const period = periodOf(board, server.now());
  const { km, rides, listed } =
    parseIfPresent(await totalRef(server, period, uid).get(), rideTotalSchema) ?? NOTHING_YET;
  if (!listed || km === 0) return { km, rides, listed, rank: null };
  const ahead = await server.db
    .collection('rideTotals')
    .where('period', '==', period)
    .where('listed', '==', true)
    .where('km', '>', km)
    .orderBy('km', 'desc')
    .count()
    .get();
  return { km, rides, listed, rank: ahead.data().count + 1 };
}

export const standingsHandler = handle(
  findStandings,
  async (server, _, { uid }) =>
    Object.fromEntries(
      await Promise.all(
        BOARDS.map(async board => [board, await standingOn(server, board, uid)] as const),
      ),
    ) as Standings,
);

export const setListedHandler = handle(setListed, (server, { listed }, { uid }) =>
  server.db.runTransaction(async transaction => {
    // The all-time total carries the choice into months that are yet to come.
    const allTime = await transaction.get(totalRef(server, 'all', uid));
    const totals = await transaction.get(
      server.db.collection('rideTotals').where('userId', '==', uid),
    );
    totals.forEach(total => transaction.update(total.ref, { listed }));
    const totalKm = listed ? Number(allTime.get('km') ?? 0) : null;
    transaction.update(server.db.doc(`users/${uid}`), { totalKm });
    if (!allTime.exists)
      transaction.create(allTime.ref, { ...NOTHING_YET, userId: uid, period: 'all', listed });
  }),
);
