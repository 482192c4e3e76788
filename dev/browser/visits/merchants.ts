import type { Page } from '@playwright/test';
import type { MerchantsRoutes } from '../../../src/types/routes/merchants';
import { setLocation } from '../riding';
import type { Visits } from './visit';

async function denyLocation(page: Page): Promise<void> {
  await setLocation(page, { access: 'denied' });
  await page.reload();
}

export const merchantsVisits: Visits<MerchantsRoutes> = {
  Dealers: { path: '/dealers', readsMayGrow: true },
  'Dealers.byCity': { path: '/dealers', as: 'dealer1', steps: denyLocation },
  'AskPrice.byCity': {
    path: '/ask-price?modelId=cfmoto-450sr',
    as: 'dealer1',
    steps: denyLocation,
  },
  RepairShops: { path: '/repair', readsMayGrow: true },
  'RepairShops.towingByCity': {
    path: '/repair',
    as: 'dealer1',
    async steps(page, words) {
      await denyLocation(page);
      await page.getByRole('checkbox', { name: words.merchants.towing }).click();
    },
  },
  Schools: { path: '/schools', readsMayGrow: true },
  RentalFirms: { path: '/rental/firms', readsMayGrow: true },
  Rental: { path: '/rental' },
  Merchant: { path: '/merchants/demo-repair-0' },
  'Merchant.dealer': { path: '/merchants/demo-dealer-0' },
  'Merchant.school': { path: '/merchants/demo-school-0' },
  Vehicle: { path: '/vehicles/demo-rental-0-2' },
  BookOffer: { path: '/book/demo-repair-0-2', as: 'rider' },
  'BookOffer.rental': { path: '/book/demo-rental-0-2', as: 'rider' },
  'BookOffer.school': { path: '/book/demo-school-0-0', as: 'rider' },
  Tow: { path: '/merchants/demo-repair-0/tow', as: 'rider' },
  Bookings: { path: '/bookings', as: 'rider' },
  Booking: { path: '/bookings/demo-rental', as: 'rider' },
  'Booking.tow': { path: '/bookings/demo-tow', as: 'repair' },
  AskPrice: { path: '/ask-price?modelId=cfmoto-450sr', as: 'rider', readsMayGrow: true },
  Quotes: { path: '/quotes/demo', as: 'rider' },
  Enquiries: { path: '/enquiries', as: 'rider' },
  Enquiry: { path: '/enquiries/demo-0', as: 'rider' },
  'Enquiry.chat': { path: '/enquiries/demo-0?tab=chat', as: 'rider' },
  'Enquiry.received': { path: '/enquiries/demo-nana-0', as: 'merchant' },
  WriteQuote: { path: '/enquiries/demo-0/quote', as: 'merchant' },
  MerchantApplication: { path: '/business/apply', as: 'rider' },
  'MerchantApplication.pending': { path: '/business/apply', as: 'laoqiao' },
  'StaffQueue.merchants': { path: '/staff?tab=merchants', as: 'staff' },
  'Me.merchant': { path: '/me', as: 'repair' },
  MerchantInbox: { path: '/business', as: 'merchant' },
  'MerchantInbox.bookings': { path: '/business', as: 'repair' },
  EditMerchant: { path: '/business/page', as: 'repair' },
  OwnOffers: { path: '/business/offers', as: 'rental' },
  EditOffer: { path: '/business/offers/edit?offerId=demo-rental-0-1', as: 'rental' },
};
