import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { stepRequestSchema, trackedFields, type StateTable } from '../core/stateTable';
import { DAY, dayOf, MINUTE } from '../core/time';
import { because } from '../input/fields';
import { pointSchema } from '../places/geo';
import { DEALING_SIDES, dealingParties, dealingSchema, requestFormSchema } from './dealing';

/** A tow starts at once, so it has this long to be answered. */
const TOW_ANSWER_MS = 30 * MINUTE;

export const bookingSchema = dealingSchema.extend({
  ...trackedFields(
    ['requested', 'confirmed', 'declined', 'done', 'cancelled'],
    ['request', 'accept', 'decline', 'finish', 'cancel', 'revoke', 'lapse', 'callOff'],
    DEALING_SIDES,
  ),
  kind: z.enum(['school', 'rental', 'repair', 'tow']),
  offerId: idSchema.nullable(),
  start: timeSchema,
  end: timeSchema.nullable(),
  /** What it holds until it is over: a slot of the shop, or days of the vehicle. */
  units: z.array(z.string()),
  /** Paid to the merchant in person. A tow's price is agreed by phone. */
  total: z.int().nullable(),
  discount: z.int(),
  deposit: z.int().nullable(),
  /** Where a tow is wanted, until it is over. */
  pickup: pointSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const BOOKING_TABLE: StateTable<Booking> = {
  parties: dealingParties,
  steps: [
    { from: ['requested'], action: 'decline', who: ['merchant'], to: 'declined', needs: 'reason' },
    { from: ['requested'], action: 'accept', who: ['merchant'], to: 'confirmed' },
    { from: ['requested'], action: 'cancel', who: ['rider'], to: 'cancelled' },
    {
      from: ['requested'],
      action: 'lapse',
      who: ['system'],
      to: 'cancelled',
      deadline: ({ kind, start }) => start + (kind === 'tow' ? TOW_ANSWER_MS : 0),
    },
    {
      from: ['confirmed'],
      action: 'cancel',
      who: ['rider'],
      to: 'cancelled',
      // Only the firm can free a vehicle that may be out on the road.
      when: ({ kind, start }, now) => kind !== 'rental' || now < start,
    },
    { from: ['confirmed'], action: 'revoke', who: ['merchant'], to: 'cancelled', needs: 'reason' },
    {
      from: ['confirmed'],
      action: 'finish',
      who: ['merchant'],
      to: 'done',
      when: ({ start }, now) => dayOf(now) >= dayOf(start),
    },
    {
      from: ['confirmed'],
      action: 'finish',
      who: ['system'],
      to: 'done',
      deadline: ({ start, end }) => (end ?? start) + 7 * DAY,
    },
    { from: ['requested', 'confirmed'], action: 'callOff', who: ['system'], to: 'cancelled' },
  ],
};

export const bookingFormSchema = requestFormSchema.extend({
  firstDay: z.iso.date(),
  /** Read only for a rental. */
  lastDay: z.iso.date(),
  /** Read only for a repair. */
  hour: z.int().min(0).max(23).nullable(),
});

export const slotFormSchema = bookingFormSchema.extend({
  hour: bookingFormSchema.shape.hour.refine(
    (hour): boolean => hour !== null,
    because('slotNeeded'),
  ),
});

/** `price` and `deposit` are those that the rider saw. */
export const bookOffer = contract({
  name: 'merchants.book',
  access: 'verified',
  input: bookingFormSchema.extend({
    id: idSchema,
    offerId: idSchema,
    price: z.int(),
    deposit: z.int().optional(),
  }),
  result: z.object({ bookingId: idSchema }),
  limit: { max: 20, perMs: DAY },
});

export const towFormSchema = requestFormSchema.extend({
  note: requestFormSchema.shape.note.min(1),
  pickup: pointSchema.nullable().pipe(pointSchema),
});

export const requestTow = contract({
  name: 'merchants.tow',
  access: 'verified',
  input: towFormSchema.extend({ id: idSchema, merchantId: idSchema }),
  result: bookOffer.result,
  limit: { max: 10, perMs: DAY },
});

export const stepBooking = contract({
  name: 'merchants.stepBooking',
  access: 'rider',
  input: stepRequestSchema,
  result: z.void(),
});
