import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import School from 'lucide-react-native/icons/school';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import {
  APPLICATION_TABLE,
  decideApplication,
  type Application,
} from '../../../domain/merchants/application';
import { BOOKING_TABLE, stepBooking, type Booking } from '../../../domain/merchants/booking';
import { ENQUIRY_TABLE, stepEnquiry, type Enquiry } from '../../../domain/merchants/enquiry';
import type { MerchantKind } from '../../../domain/merchants/merchant';
import { AFTER_A_REQUEST } from '../../hooks/merchants/useRequests';
import type { ProgressView, StepButton } from '../steps/stepsView';

export const MERCHANT_ICONS: Record<MerchantKind | Booking['kind'], LucideIcon> = {
  dealer: Store,
  repair: Wrench,
  rental: KeyRound,
  school: School,
  tow: Truck,
};

export const applicationView: ProgressView<Application> = {
  table: APPLICATION_TABLE,
  contract: decideApplication,
  refresh: [['merchants']],
  status: status => `business.status.${status}`,
  tones: { pending: 'caution', approved: 'good', rejected: 'bad' },
  buttons: {
    approve: { label: 'business.review.approve', look: 'primary' },
    reject: {
      label: 'business.review.reject',
      look: 'refusal',
      warning: 'business.review.rejectHint',
    },
  },
  event: action => `business.events.${action}`,
  side: side => `merchants.sides.${side}`,
  next: ({ status }) => `business.next.${status}`,
};

const decline: StepButton = {
  label: 'bookings.do.decline',
  look: 'refusal',
  warning: 'bookings.warn.reason',
};
const finish: StepButton = {
  label: 'bookings.do.finish',
  look: 'primary',
  warning: 'bookings.warn.finish',
};

export const enquiryView: ProgressView<Enquiry> = {
  table: ENQUIRY_TABLE,
  contract: stepEnquiry,
  refresh: [['dealings']],
  status: status => `enquiries.status.${status}`,
  tones: { open: 'caution', answered: 'good', closed: 'soft' },
  buttons: {
    decline,
    finish,
    quote: { label: 'enquiries.do.quote', look: 'primary' },
    requote: { label: 'enquiries.do.requote', look: 'outline' },
    close: { label: 'enquiries.do.close', look: 'refusal', warning: 'enquiries.closeWarning' },
  },
  event: action => `enquiries.events.${action}`,
  side: side => `merchants.sides.${side}`,
  countsDown: ({ status }) => status === 'open',
  next: ({ status }, side) =>
    status === 'closed'
      ? 'enquiries.next.closed'
      : `enquiries.next.${status}.${side === 'merchant' ? side : 'rider'}`,
};

export const bookingView: ProgressView<Booking> = {
  table: BOOKING_TABLE,
  contract: stepBooking,
  refresh: AFTER_A_REQUEST,
  status: status => `bookings.status.${status}`,
  tones: {
    requested: 'caution',
    confirmed: 'accent',
    declined: 'bad',
    done: 'good',
    cancelled: 'soft',
  },
  buttons: {
    decline,
    finish,
    accept: { label: 'bookings.do.accept', look: 'primary' },
    cancel: { label: 'bookings.do.cancel', look: 'refusal', warning: 'bookings.warn.cancel' },
    revoke: { ...decline, label: 'bookings.do.cancel' },
  },
  event: action => `bookings.events.${action}`,
  side: side => `merchants.sides.${side}`,
  countsDown: ({ status }) => status === 'requested',
  next({ status, kind, timeline }, side) {
    if (timeline.at(-1)?.action === 'lapse') return 'bookings.next.lapsed';
    if (status !== 'requested' && status !== 'confirmed') return `bookings.next.${status}`;
    const phase = status === 'confirmed' && kind === 'tow' ? 'towing' : status;
    return `bookings.next.${phase}.${side === 'merchant' ? side : 'rider'}`;
  },
};
