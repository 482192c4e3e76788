import { modelSchema } from '../../../domain/catalogue/model';
import {
  plausiblePriceSchema,
  pricePaidSchema,
  priceWindow,
  reportPrice,
  summarisePrices,
} from '../../../domain/catalogue/ownerPrices';
import { ownerEntryId } from '../../../domain/catalogue/review';
import { accept, handle } from '../core/calls';
import type { Server } from '../core/server';
import { derive, parseDoc, stored } from '../core/store';
import { forEachDoc } from '../core/walk';

export function deriveOwnerPrices(server: Server, modelId: string): Promise<void> {
  const recent = server.db
    .collection('priceReports')
    .where('modelId', '==', modelId)
    .where('date', '>=', priceWindow(server.now()).first);
  return derive(server.db.doc(`models/${modelId}`), async () => ({
    ownerPrices: summarisePrices(
      (await recent.get()).docs.map(report => parseDoc(report, pricePaidSchema)),
    ),
  }));
}

export const reportPriceHandler = handle(
  reportPrice,
  async (server, { modelId, ...typed }, rider) => {
    const model = parseDoc(await server.db.doc(`models/${modelId}`).get(), modelSchema);
    const paid = accept(plausiblePriceSchema(model.suggestedPrice, server.now()), typed);
    await server.db
      .doc(`priceReports/${ownerEntryId(modelId, rider.uid)}`)
      .set({ ...paid, modelId, userId: rider.uid });
    await deriveOwnerPrices(server, modelId);
  },
);

/** Moves the medians of models whose oldest report has left the window. */
export function ageOwnerPrices(server: Server): Promise<void> {
  const stale = server.db
    .collection('models')
    .where('ownerPrices.staleAt', '<=', new Date(server.now()));
  return forEachDoc(stale, model => deriveOwnerPrices(server, model.id));
}

export function erasePriceReports(server: Server, uid: string): Promise<void> {
  return forEachDoc(
    server.db.collection('priceReports').where('userId', '==', uid),
    async report => {
      const model = await server.db.doc(`models/${String(report.get('modelId'))}`).get();
      const batch = server.db.batch().delete(report.ref);
      // Marked stale in the same commit, so the hourly job finishes the work if this run is cut off.
      if (model.get('ownerPrices'))
        batch.update(model.ref, stored({ 'ownerPrices.staleAt': server.now() }));
      await batch.commit();
      await deriveOwnerPrices(server, model.id);
    },
  );
}
