import type { Booking } from '../../../domain/merchants/booking';
import type { Contact, DealingCollection, Stage } from '../../../domain/merchants/dealing';
import type { Enquiry } from '../../../domain/merchants/enquiry';
import type { Merchant } from '../../../domain/merchants/merchant';
import {
  bookingFeed,
  countReceived,
  enquiryFeed,
  enquiryGroupFeed,
  readContact,
  readOwnBookings,
  readOwnEnquiries,
  readReceived,
} from '../../services/merchants/dealings';
import { reloadQueries } from '../../stores/queries';
import { useOwner } from '../accounts/useSession';
import { useLive } from '../data/useLive';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useReloadOnChange } from '../data/useReloadOnChange';
import { useUnread } from '../inbox/useInbox';

export function useOwnEnquiries(): Paged<Enquiry> {
  const uid = useOwner();
  return usePages({ key: ['dealings', 'enquiries'], load: after => readOwnEnquiries(uid, after) });
}

export function useOwnBookings(): Paged<Booking> {
  const uid = useOwner();
  return usePages({ key: ['dealings', 'bookings'], load: after => readOwnBookings(uid, after) });
}

export function useEnquiry(id: string): Loadable<Enquiry> {
  return useLive({ key: ['enquiry', id], feed: enquiryFeed(id) });
}

export function useEnquiryGroup(groupId: string): Loadable<Enquiry[]> {
  return useLive({ key: ['enquiryGroup', groupId], feed: enquiryGroupFeed(useOwner(), groupId) });
}

export function useBooking(id: string): Loadable<Booking> {
  return useLive({ key: ['booking', id], feed: bookingFeed(id) });
}

export function useReceived(merchant: Merchant, stage: Stage): Paged<Enquiry | Booking> {
  const items = usePages({
    key: ['dealings', 'received', stage],
    staleTime: 0,
    load: after => readReceived(merchant, stage, after),
  });
  // Every request and cancellation by a rider creates a notice for the merchant.
  useReloadOnChange(['dealings'], useUnread().newest[0]?.id);
  return { ...items, reload: () => reloadQueries(['dealings']) };
}

export function useReceivedCount(merchant: Merchant, stage: Stage): number {
  return (
    useLoad({
      key: ['dealings', 'count', stage],
      staleTime: 0,
      load: () => countReceived(merchant, stage),
    }).data ?? 0
  );
}

export function useContact(collection: DealingCollection, id: string): Loadable<Contact | null> {
  return useLoad({
    key: ['contact', collection, id],
    unkept: true,
    load: () => readContact(collection, id),
  });
}
