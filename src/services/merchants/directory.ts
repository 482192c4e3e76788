import type { z } from 'zod';
import { Refusal } from '../../../domain/core/errors';
import {
  merchantSchema,
  type Merchant,
  type MerchantKind,
} from '../../../domain/merchants/merchant';
import { MAX_OFFERS, offerSchema, type Offer } from '../../../domain/merchants/offer';
import type { Point } from '../../../domain/places/geo';
import {
  readIfAllowed,
  readList,
  readPage,
  type Cursor,
  type Page,
  type Selection,
} from '../firebase/read';
import { readNearby } from '../places/nearby';

const FIRST_PAGE = 10;
const MAX_NEAREST = 80;
const SEARCH_RADIUS = { initialKm: 6, maxKm: 300 };

export interface DirectoryFilters {
  kind: MerchantKind;
  brandId?: string;
  towing?: boolean;
}

function verifiedMerchants(
  ...where: NonNullable<Selection<Merchant>['where']>
): Selection<Merchant> {
  return {
    from: 'merchants',
    schema: merchantSchema,
    where: [['verified', '==', true], ...where],
    limit: FIRST_PAGE,
  };
}

function clausesOf({
  kind,
  brandId,
  towing,
}: DirectoryFilters): NonNullable<Selection<Merchant>['where']> {
  const clauses: ReturnType<typeof clausesOf> = [['kind', '==', kind]];
  if (brandId) clauses.push(['brandIds', 'array-contains', brandId]);
  if (towing) clauses.push(['offersTowing', '==', true]);
  return clauses;
}

export function readMerchantsIn(
  city: string,
  filters: DirectoryFilters,
  after: Cursor | null,
): Promise<Page<Merchant>> {
  return readPage(verifiedMerchants(...clausesOf(filters), ['city', '==', city]), after);
}

/** A nearby search cannot resume, so each page searches again for twice as many. */
export async function readMerchantsNear(
  centre: Point,
  filters: DirectoryFilters,
  after: Cursor | null,
): Promise<Page<Merchant>> {
  const shown = Number(after?.[0] ?? 0);
  const limit = Math.max(FIRST_PAGE, shown * 2);
  const nearest = await readNearby(
    { ...verifiedMerchants(...clausesOf(filters)), limit },
    centre,
    SEARCH_RADIUS,
  );
  return {
    items: nearest.slice(shown),
    next: nearest.length === limit && limit < MAX_NEAREST ? [limit] : null,
  };
}

/** The rules hide what a suspended merchant has. To a rider that is the same as gone. */
async function readListed<Doc>(path: string, schema: z.ZodType<Doc>): Promise<Doc> {
  const found = await readIfAllowed(path, schema);
  if (found === null) throw new Refusal('notFound');
  return found;
}

export function readMerchant(id: string): Promise<Merchant> {
  return readListed(`merchants/${id}`, merchantSchema);
}

export async function readMerchantOf(uid: string): Promise<Merchant> {
  const [own] = await readList(verifiedMerchants(['ownerUserId', '==', uid]));
  if (!own) throw new Refusal('notFound');
  return own;
}

export function readOffer(id: string): Promise<Offer> {
  return readListed(`offers/${id}`, offerSchema);
}

function listedOffers(...where: NonNullable<Selection<Offer>['where']>): Selection<Offer> {
  return {
    from: 'offers',
    schema: offerSchema,
    where: [['listed', '==', true], ...where],
    orderBy: [['price', 'asc']],
  };
}

export function readOffersOf(merchantId: string): Promise<Offer[]> {
  return readList({ ...listedOffers(['merchantId', '==', merchantId]), limit: MAX_OFFERS });
}

export function readVehiclesIn(city: string, after: Cursor | null): Promise<Page<Offer>> {
  return readPage(listedOffers(['kind', '==', 'rental'], ['city', '==', city]), after);
}
