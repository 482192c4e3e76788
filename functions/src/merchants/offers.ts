import { difference, isEqual, omit, partition } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { licenceFor } from '../../../domain/catalogue/model';
import { Refusal } from '../../../domain/core/errors';
import { dayOf } from '../../../domain/core/time';
import { merchantLink, type Merchant } from '../../../domain/merchants/merchant';
import {
  MAX_OFFERS,
  OFFER_RULES,
  offerSchema,
  removeOffer,
  saveOffer,
  type Offer,
  type OfferContent,
  type OfferKind,
} from '../../../domain/merchants/offer';
import { readNamedModel } from '../catalogue/namedModel';
import { accept, handle } from '../core/calls';
import type { Server } from '../core/server';
import { parseDoc, parseIfPresent } from '../core/store';
import { claimUploads } from '../media/uploads';
import { auditWithin } from '../staff/audit';
import { changeBusiness, merchantOf, offerRef } from './pages';

type Described = Pick<Offer, 'title' | 'listPrice' | 'vehicle' | 'photoUrls' | 'coverUrl'>;

async function describeOffer(
  server: Server,
  kind: OfferKind,
  { name, listPrice, modelId, deposit, photoUrls }: OfferContent,
): Promise<Described> {
  if (kind !== 'rental' || modelId === null)
    return {
      title: { zh: name, en: name },
      listPrice: kind === 'school' ? listPrice : null,
      vehicle: null,
      photoUrls: [],
      coverUrl: null,
    };
  const model = await readNamedModel(server, modelId);
  return {
    title: model.title,
    listPrice: null,
    vehicle: { modelId, deposit: deposit ?? 0, licence: licenceFor(model) },
    photoUrls,
    coverUrl: photoUrls[0] ?? model.photoUrls[0] ?? null,
  };
}

function fromPriceOf(
  offers: readonly QueryDocumentSnapshot[],
  ...more: number[]
): Pick<Merchant, 'fromPrice'> {
  const prices = [...offers.map(doc => parseDoc(doc, offerSchema).price), ...more];
  return { fromPrice: prices.length > 0 ? Math.min(...prices) : null };
}

export const offerHandlers = [
  handle(saveOffer, async (server, { id, ...typed }, { uid }) => {
    const ref = offerRef(server, id);
    const [{ id: merchantId, kind }, snapshot] = await Promise.all([
      merchantOf(server, uid),
      ref.get(),
    ]);
    const earlier = parseIfPresent(snapshot, offerSchema);
    if (kind === 'dealer' || (earlier && earlier.merchantId !== merchantId))
      throw new Refusal('notAllowed');
    const content = accept(OFFER_RULES[kind], typed);
    const described = await describeOffer(server, kind, content);
    await claimUploads(server, difference(described.photoUrls, earlier?.photoUrls ?? []), {
      ownerId: uid,
      visibility: 'public',
    });

    await changeBusiness(server, merchantId, (batch, merchant, offers) => {
      const [[current], others] = partition(offers, other => other.id === id);
      if (others.length >= MAX_OFFERS) throw new Refusal('tooManyOffers', { max: MAX_OFFERS });
      const fields: Omit<Offer, 'id' | 'taken'> = {
        ...described,
        kind,
        merchantId,
        merchantName: merchant.name,
        city: merchant.city,
        listed: merchant.verified,
        details: content.details,
        price: content.price,
      };
      if (!current) batch.create(ref, { ...fields, taken: [] });
      else if (isEqual(omit(current.data(), ['taken']), fields)) return null;
      else batch.update(ref, fields);
      auditWithin(batch, server, {
        actorId: uid,
        action: 'merchants.audit.offerSaved',
        subject: fields.title,
        link: merchantLink(merchantId),
      });
      return fromPriceOf(others, fields.price);
    });
  }),

  handle(removeOffer, async (server, { id }, { uid }) =>
    changeBusiness(server, (await merchantOf(server, uid)).id, (batch, merchant, offers) => {
      const [[current], others] = partition(offers, other => other.id === id);
      if (!current) return null;
      const { taken, title } = parseDoc(current, offerSchema);
      if (taken.some(day => day >= dayOf(server.now()))) throw new Refusal('offerBooked');
      batch.delete(current.ref, { lastUpdateTime: current.updateTime });
      auditWithin(batch, server, {
        actorId: uid,
        action: 'merchants.audit.offerRemoved',
        subject: title,
        link: merchantLink(merchant.id),
      });
      return fromPriceOf(others);
    }),
  ),
];
