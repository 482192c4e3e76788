import { z } from 'zod';
import { POWERTRAINS } from '../catalogue/model';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { trackedFields, type StateTable } from '../core/stateTable';

export const EMISSION_STANDARDS = ['china4', 'china3', 'china2', 'electric'] as const;

/** Anyone may read a listing that has one of these. */
export const PUBLIC_STATUSES = ['live', 'reserved', 'sold'] as const;

export const listingSchema = z.object({
  ...trackedFields(
    ['pending_review', 'rejected', 'withdrawn', ...PUBLIC_STATUSES],
    [
      'submit',
      'edit',
      'cutPrice',
      'approve',
      'reject',
      'withdraw',
      'relist',
      'reserve',
      'reopen',
      'sell',
      'takeBack',
      'takeDown',
    ],
    ['seller'],
  ),
  sellerId: idSchema,
  modelId: idSchema,
  brandId: idSchema,
  title: bilingualSchema,
  powertrain: z.enum(POWERTRAINS),
  year: z.int(),
  registeredMonth: z.string(),
  km: z.int(),
  price: z.int(),
  city: z.string(),
  transfers: z.int(),
  emission: z.enum(EMISSION_STANDARDS),
  faults: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  /** Whether staff have approved the content as it stands. */
  approved: z.boolean(),
  rejectReason: z.string().nullable(),
  /** The price at which buyers last saw it, and the one before that if it was cut. */
  livePrice: z.int().nullable(),
  cutFrom: z.int().nullable(),
  /** The order that holds, reserved or bought it. */
  orderId: idSchema.nullable(),
  heldUntil: timeSchema.nullable(),
  /** When it was first approved. Editing and relisting do not move it up the list. */
  listedAt: timeSchema.nullable(),
  createdAt: timeSchema,
});
export type Listing = z.infer<typeof listingSchema>;

export function isPublic(listing: Listing): boolean {
  return PUBLIC_STATUSES.some(status => status === listing.status);
}

export function isHeld(listing: Listing, now: number): boolean {
  return listing.heldUntil !== null && listing.heldUntil > now;
}

export function listingLink(id: string): string {
  return `/listings/${id}`;
}

const unheld = (listing: Listing, now: number): boolean => !isHeld(listing, now);

export const LISTING_TABLE: StateTable<Listing> = {
  parties: listing => [['seller', listing.sellerId]],
  steps: [
    { from: ['pending_review'], action: 'reject', who: ['staff'], to: 'rejected', needs: 'reason' },
    { from: ['pending_review'], action: 'approve', who: ['staff'], to: 'live' },
    {
      from: ['pending_review', 'live', 'rejected'],
      action: 'withdraw',
      who: ['seller'],
      to: 'withdrawn',
      when: unheld,
    },
    {
      from: ['pending_review', 'live', 'rejected', 'withdrawn'],
      action: 'edit',
      who: ['seller'],
      to: 'pending_review',
      when: unheld,
    },
    { from: ['pending_review', 'live'], action: 'withdraw', who: ['system'], to: 'withdrawn' },
    { from: ['live'], action: 'cutPrice', who: ['seller'], to: 'live', when: unheld },
    {
      from: ['withdrawn'],
      action: 'relist',
      who: ['seller'],
      to: 'live',
      when: listing => listing.approved,
    },
    {
      from: ['withdrawn'],
      action: 'relist',
      who: ['seller'],
      to: 'pending_review',
      when: listing => !listing.approved,
    },
    { from: ['live'], action: 'reserve', who: ['system'], to: 'reserved' },
    { from: ['reserved'], action: 'reopen', who: ['system'], to: 'live' },
    { from: ['reserved'], action: 'sell', who: ['system'], to: 'sold' },
    { from: ['reserved'], action: 'takeBack', who: ['system'], to: 'withdrawn' },
    {
      from: ['pending_review', 'live', 'rejected', 'withdrawn', 'sold'],
      action: 'takeDown',
      who: ['system'],
      to: 'rejected',
      needs: 'reason',
    },
  ],
};
