import { countBy, groupBy, mapValues, range } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import {
  excerpt,
  RANKING_DAYS,
  RANKING_LENGTH,
  RANKING_PERIODS,
  type CataloguePart,
  type RankingPeriod,
} from '../../../domain/catalogue/published';
import { addDays, DAY, dayOf, startOfDay } from '../../../domain/core/time';
import type { Server } from '../core/server';
import { stored } from '../core/store';
import { pagesOf, settleAll } from '../core/walk';
import { readPublished } from './publish';

/** Views by model id. */
type Counts = Map<string, number>;

const COUNT_FIELDS = { week: 'viewCount7d', month: 'viewCount30d' };
// One commit may increment at most 500 fields of a document.
const FOLD_PAGE = 400;

const countsIn = (doc: DocumentSnapshot): [string, number][] =>
  Object.entries((doc.get('counts') ?? {}) as Record<string, number>);

/** Adds each new view record to its day, in the commit that marks it, so none counts twice. */
async function foldNewViews({ db }: Server): Promise<void> {
  for await (const page of pagesOf(
    db.collection('modelViews').where('folded', '==', false),
    FOLD_PAGE,
  )) {
    const batch = db.batch();
    page.forEach(view =>
      batch.update(view.ref, { folded: true }, { lastUpdateTime: view.updateTime }),
    );
    for (const [day, views] of Object.entries(groupBy(page, view => String(view.get('day'))))) {
      const counts = mapValues(
        countBy(views, view => String(view.get('modelId'))),
        count => FieldValue.increment(count),
      );
      const expireAt = new Date(startOfDay(day) + (RANKING_DAYS.month + 1) * DAY);
      batch.set(db.doc(`viewDays/${day}`), { counts, expireAt }, { merge: true });
    }
    await batch.commit();
  }
}

function sumDays(days: readonly DocumentSnapshot[]): Counts {
  const totals: Counts = new Map();
  for (const [id, views] of days.flatMap(countsIn)) totals.set(id, (totals.get(id) ?? 0) + views);
  return totals;
}

/** Writes only the models whose count moved since the last run. */
async function updateModels(
  { db }: Server,
  period: RankingPeriod,
  totals: Counts,
  modelIds: string[],
): Promise<void> {
  const writtenRef = db.doc(`viewTotals/${period}`);
  const written = new Map(countsIn(await writtenRef.get()));
  const moved = modelIds.filter(id => totals.get(id) !== written.get(id));
  const writer = db.bulkWriter();
  const writes = settleAll(
    moved.map(id =>
      writer.update(db.doc(`models/${id}`), { [COUNT_FIELDS[period]]: totals.get(id) ?? 0 }),
    ),
  );
  await Promise.all([writes, writer.close()]);
  const published = new Set(modelIds);
  await writtenRef.set({
    counts: Object.fromEntries([...totals].filter(([id]) => published.has(id))),
  });
}

async function publishRanking(
  server: Server,
  period: RankingPeriod,
  totals: Counts,
  { brands, models }: CataloguePart,
): Promise<void> {
  const viewsOf = ([id]: CataloguePart['models'][number]): number => totals.get(id) ?? 0;
  const top = models
    .filter(viewsOf)
    .sort((a, b) => viewsOf(b) - viewsOf(a))
    .slice(0, RANKING_LENGTH);
  await server.db
    .doc(`rankings/${period}`)
    .set(stored({ top: excerpt(brands, top), views: top.map(viewsOf), updatedAt: server.now() }));
  await updateModels(
    server,
    period,
    totals,
    models.map(([id]) => id),
  );
}

export async function recomputeRanking(server: Server): Promise<void> {
  await foldNewViews(server);
  const today = dayOf(server.now());
  const [days, catalogue] = await Promise.all([
    server.db.getAll(
      ...range(RANKING_DAYS.month).map(back => server.db.doc(`viewDays/${addDays(today, -back)}`)),
    ),
    readPublished(server),
  ]);
  for (const period of RANKING_PERIODS) {
    await publishRanking(server, period, sumDays(days.slice(0, RANKING_DAYS[period])), catalogue);
  }
}
