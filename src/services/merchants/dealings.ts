import type { z } from 'zod';
import {
  bookingSchema,
  bookOffer,
  requestTow,
  type Booking,
} from '../../../domain/merchants/booking';
import {
  contactPath,
  contactSchema,
  STAGE_STATUSES,
  type Contact,
  type DealingCollection,
  type Stage,
} from '../../../domain/merchants/dealing';
import { askForPrice, enquirySchema, type Enquiry } from '../../../domain/merchants/enquiry';
import type { Merchant } from '../../../domain/merchants/merchant';
import { call } from '../firebase/call';
import { listFeed, requiredDocFeed, type Feed } from '../firebase/listen';
import {
  readCount,
  readIfAllowed,
  readPage,
  type Cursor,
  type Page,
  type Selection,
} from '../firebase/read';

const ENQUIRIES = { from: 'enquiries', schema: enquirySchema };
const BOOKINGS = { from: 'bookings', schema: bookingSchema };

function sentBy(uid: string): Pick<Selection<unknown>, 'where' | 'orderBy'> {
  return { where: [['userId', '==', uid]], orderBy: [['createdAt', 'desc']] };
}

export function readOwnEnquiries(uid: string, after: Cursor | null): Promise<Page<Enquiry>> {
  return readPage({ ...ENQUIRIES, ...sentBy(uid) }, after);
}

export function readOwnBookings(uid: string, after: Cursor | null): Promise<Page<Booking>> {
  return readPage({ ...BOOKINGS, ...sentBy(uid) }, after);
}

export function enquiryFeed(id: string): Feed<Enquiry> {
  return requiredDocFeed(`enquiries/${id}`, enquirySchema);
}

export function bookingFeed(id: string): Feed<Booking> {
  return requiredDocFeed(`bookings/${id}`, bookingSchema);
}

export function enquiryGroupFeed(uid: string, groupId: string): Feed<Enquiry[]> {
  return listFeed({
    ...ENQUIRIES,
    where: [
      ['userId', '==', uid],
      ['groupId', '==', groupId],
    ],
  });
}

/** Dealers get enquiries, and the other kinds bookings. What is due soonest comes first. */
function received({ kind, ownerUserId }: Merchant, stage: Stage): Selection<Enquiry | Booking> {
  return {
    ...(kind === 'dealer' ? ENQUIRIES : BOOKINGS),
    where: [
      ['merchantUserId', '==', ownerUserId],
      ['status', 'in', STAGE_STATUSES[stage]],
    ],
    orderBy: [stage === 'over' ? ['enteredAt', 'desc'] : ['dueAt', 'asc']],
    limit: 10,
  };
}

export function readReceived(
  merchant: Merchant,
  stage: Stage,
  after: Cursor | null,
): Promise<Page<Enquiry | Booking>> {
  return readPage(received(merchant, stage), after);
}

export function countReceived(merchant: Merchant, stage: Stage): Promise<number> {
  return readCount(received(merchant, stage));
}

export function readContact(collection: DealingCollection, id: string): Promise<Contact | null> {
  return readIfAllowed(contactPath(collection, id), contactSchema);
}

export function sendEnquiry(input: z.input<typeof askForPrice.input>): Promise<void> {
  return call(askForPrice, input);
}

export function sendBooking(
  input: z.input<typeof bookOffer.input>,
): Promise<{ bookingId: string }> {
  return call(bookOffer, input);
}

export function sendTow(input: z.input<typeof requestTow.input>): Promise<{ bookingId: string }> {
  return call(requestTow, input);
}
