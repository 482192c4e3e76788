import { isEqual } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import { isOverdue, opened } from '../../../domain/core/stateTable';
import { dayOf } from '../../../domain/core/time';
import {
  BOOKING_TABLE,
  bookingSchema,
  bookOffer,
  requestTow,
  stepBooking,
  type Booking,
} from '../../../domain/merchants/booking';
import {
  contactPath,
  DEALING_SIDES,
  isOver,
  type Contact,
} from '../../../domain/merchants/dealing';
import type { Merchant } from '../../../domain/merchants/merchant';
import { offerSchema } from '../../../domain/merchants/offer';
import {
  chargesFor,
  hasRoom,
  scheduleBooking,
  withoutUnits,
  type Charges,
} from '../../../domain/merchants/schedule';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { takeStep, type Process } from '../core/steps';
import { amend, parseDoc, parseIfPresent } from '../core/store';
import { dealingBetween, describeDealing, merchantFor, sendWithin, wasSent } from './dealings';
import { merchantRef, offerRef } from './pages';

/** A request holds its slot or days, so one rider may not leave many about. */
const MAX_UNANSWERED = 5;

const calendarSchema = offerSchema.pick({ taken: true });

/** The document whose `taken` holds a booking's units. */
function calendarRef(server: Server, { kind, offerId, merchantId }: Booking): DocumentReference {
  return kind === 'rental' && offerId ? offerRef(server, offerId) : merchantRef(server, merchantId);
}

export const bookingProcess: Process<Booking> = {
  collection: 'bookings',
  schema: bookingSchema,
  table: BOOKING_TABLE,
  describe: booking => describeDealing('bookings', booking),
  tells: {
    accept: ['bookingConfirmed', 'rider'],
    decline: ['bookingDeclined', 'rider'],
    revoke: ['bookingDeclined', 'rider'],
    finish: ['bookingDone', 'rider'],
    cancel: ['bookingCancelled', 'merchant'],
    lapse: ['bookingLapsed', ...DEALING_SIDES],
    callOff: ['bookingCancelled', ...DEALING_SIDES],
  },
  audits: {
    accept: 'merchants.audit.accepted',
    decline: 'merchants.audit.declined',
    revoke: 'merchants.audit.revoked',
    finish: 'merchants.audit.finished',
  },
  async effects({ server, transaction }, booking) {
    if (!isOver(booking)) return {};
    const ref = calendarRef(server, booking);
    const calendar = parseIfPresent(await transaction.get(ref), calendarSchema);
    if (calendar) transaction.update(ref, { taken: withoutUnits(calendar.taken, booking.units) });
    transaction.delete(server.db.doc(contactPath('bookings', booking.id)));
    return { pickup: null };
  },
};

type Terms = Charges &
  Pick<Booking, 'kind' | 'title' | 'offerId' | 'start' | 'end' | 'units' | 'pickup'>;

function isRepeatOf(earlier: Booking, booking: Booking): boolean {
  const gist = ({ merchantId, offerId, start, units, note, pickup }: Booking): unknown[] => [
    merchantId,
    offerId,
    dayOf(start),
    units,
    note,
    pickup,
  ];
  return isEqual(gist(earlier), gist(booking));
}

/** Makes a booking and takes its units in one write, so that of many who race for them one wins. */
async function place(
  server: Server,
  uid: string,
  { id, note, ...contact }: Contact & Pick<Booking, 'id' | 'note'>,
  merchant: Merchant,
  terms: Terms,
): Promise<{ bookingId: string }> {
  const at = server.now();
  const booking = opened(
    BOOKING_TABLE,
    { action: 'request', by: 'rider', at },
    { ...dealingBetween(uid, merchant, at), ...terms, id, note, status: 'requested' },
  );

  const { docs } = await server.db
    .collection('bookings')
    .where('userId', '==', uid)
    .where('status', 'in', ['requested', 'confirmed'])
    .get();
  const underWay = docs
    .map(doc => parseDoc(doc, bookingSchema))
    .filter(other => !isOverdue(other, at));
  // A form that was sent as it opened keeps no draft, so after a restart it comes with a new id.
  const repeated = underWay.find(other => isRepeatOf(other, booking));
  if (repeated) return { bookingId: repeated.id };
  const towing = terms.kind === 'tow';
  if (!towing && underWay.filter(other => other.status === 'requested').length >= MAX_UNANSWERED)
    throw new Refusal('tooManyUnanswered', { max: MAX_UNANSWERED });

  await amend(calendarRef(server, booking), async (current, batch) => {
    if (await wasSent(server, `bookings/${id}`, uid)) return null;
    const { taken } = parseDoc(current, calendarSchema);
    const renting = terms.kind === 'rental';
    if (!hasRoom(taken, terms.units, renting ? 1 : merchant.bays))
      throw new Refusal(renting ? 'vehicleTaken' : 'slotTaken');
    sendWithin(batch, server, {
      collection: 'bookings',
      dealing: booking,
      contact,
      key: towing ? 'towRequested' : 'bookingRequested',
    });
    return { taken: [...taken.filter(unit => unit >= dayOf(at)), ...terms.units] };
  });
  return { bookingId: id };
}

export const bookingHandlers = [
  handle(bookOffer, async (server, request, { uid }) => {
    if (await wasSent(server, `bookings/${request.id}`, uid)) return { bookingId: request.id };
    const offer = parseDoc(await offerRef(server, request.offerId).get(), offerSchema);
    const merchant = await merchantFor(server, offer.merchantId, uid);
    if (offer.price !== request.price || offer.vehicle?.deposit !== request.deposit)
      throw new Refusal('offerRepriced');
    const schedule = scheduleBooking(merchant, offer.kind, request, server.now());
    if (schedule instanceof Refusal) throw schedule;
    return place(server, uid, request, merchant, {
      ...schedule,
      ...chargesFor(offer, request),
      kind: offer.kind,
      title: offer.title,
      offerId: offer.id,
      pickup: null,
    });
  }),

  handle(requestTow, async (server, request, { uid }) => {
    if (await wasSent(server, `bookings/${request.id}`, uid)) return { bookingId: request.id };
    const shop = await merchantFor(server, request.merchantId, uid);
    if (!shop.offersTowing) throw new Refusal('noTowing');
    return place(server, uid, request, shop, {
      kind: 'tow',
      title: { zh: '拖车救援', en: 'Roadside tow' },
      offerId: null,
      start: server.now(),
      end: null,
      units: [],
      total: null,
      discount: 0,
      deposit: null,
      pickup: request.pickup,
    });
  }),

  handle(stepBooking, (server, request, caller) =>
    takeStep(server, bookingProcess, request, caller),
  ),
];
