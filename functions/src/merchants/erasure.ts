import type { Booking } from '../../../domain/merchants/booking';
import { DEALING_SIDES, isOver } from '../../../domain/merchants/dealing';
import type { Enquiry } from '../../../domain/merchants/enquiry';
import type { Server } from '../core/server';
import {
  changeTracked,
  stepWithin,
  storedTracked,
  withoutWordsOf,
  type Process,
} from '../core/steps';
import { forEachDoc } from '../core/walk';
import { applicationRef } from './applications';
import { bookingProcess } from './bookings';
import { enquiryProcess } from './enquiries';
import { deleteBusiness } from './pages';

const ACCOUNT_FIELDS = { rider: 'userId', merchant: 'merchantUserId' } as const;

/** Calls off what one side has under way, and leaves the other side a record without them. */
function leave<Doc extends Enquiry | Booking>(
  server: Server,
  process: Process<Doc>,
  side: keyof typeof ACCOUNT_FIELDS,
  uid: string,
): Promise<void> {
  const dealings = server.db.collection(process.collection);
  return forEachDoc(dealings.where(ACCOUNT_FIELDS[side], '==', uid), ({ id, ref }) =>
    changeTracked(server, process, id, async (within, before) => {
      const doc = isOver(before)
        ? before
        : await stepWithin(within, process, before, { action: 'callOff', by: 'system' });
      within.transaction.update(
        ref,
        storedTracked({
          ...withoutWordsOf(doc, side),
          [ACCOUNT_FIELDS[side]]: null,
          ...(side === 'rider' && { note: '' }),
          ...(side === 'merchant' &&
            'quote' in doc &&
            doc.quote && { quote: { ...doc.quote, remarks: '' } }),
        }),
      );
    }),
  );
}

export async function eraseDealings(server: Server, uid: string): Promise<void> {
  // The business goes first, so that nothing new can be asked of it.
  await deleteBusiness(server, uid);
  await applicationRef(server, uid).delete();
  for (const side of DEALING_SIDES) {
    await leave(server, enquiryProcess, side, uid);
    await leave(server, bookingProcess, side, uid);
  }
}
