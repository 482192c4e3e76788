import { ApplicationScreen } from '../../screens/merchants/ApplicationScreen';
import { AskPriceScreen } from '../../screens/merchants/AskPriceScreen';
import { BookingScreen } from '../../screens/merchants/BookingScreen';
import { BookOfferScreen } from '../../screens/merchants/BookOfferScreen';
import { directoryScreen } from '../../screens/merchants/DirectoryScreen';
import { EditMerchantScreen } from '../../screens/merchants/EditMerchantScreen';
import { EditOfferScreen } from '../../screens/merchants/EditOfferScreen';
import { EnquiryScreen } from '../../screens/merchants/EnquiryScreen';
import { MerchantInboxScreen } from '../../screens/merchants/MerchantInboxScreen';
import { MerchantScreen } from '../../screens/merchants/MerchantScreen';
import { BookingsScreen, EnquiriesScreen } from '../../screens/merchants/OwnDealingsScreens';
import { OwnOffersScreen } from '../../screens/merchants/OwnOffersScreen';
import { QuotesScreen } from '../../screens/merchants/QuotesScreen';
import { RentalScreen } from '../../screens/merchants/RentalScreen';
import { TowScreen } from '../../screens/merchants/TowScreen';
import { VehicleScreen } from '../../screens/merchants/VehicleScreen';
import { WriteQuoteScreen } from '../../screens/merchants/WriteQuoteScreen';
import type { MerchantsRoutes } from '../../types/routes/merchants';
import type { RouteTable } from '../routeTable';

export const merchantsRoutes: RouteTable<MerchantsRoutes> = {
  Dealers: { screen: directoryScreen('dealer'), path: 'dealers' },
  RepairShops: { screen: directoryScreen('repair'), path: 'repair' },
  Schools: { screen: directoryScreen('school'), path: 'schools' },
  RentalFirms: { screen: directoryScreen('rental'), path: 'rental/firms' },
  Rental: { screen: RentalScreen, path: 'rental' },
  Merchant: { screen: MerchantScreen, path: 'merchants/:merchantId' },
  Vehicle: { screen: VehicleScreen, path: 'vehicles/:offerId' },
  BookOffer: { screen: BookOfferScreen, path: 'book/:offerId', access: 'verified' },
  Tow: { screen: TowScreen, path: 'merchants/:merchantId/tow', access: 'verified' },
  Bookings: { screen: BookingsScreen, path: 'bookings', access: 'rider' },
  Booking: { screen: BookingScreen, path: 'bookings/:bookingId', access: 'rider' },
  AskPrice: { screen: AskPriceScreen, path: 'ask-price', access: 'verified' },
  Quotes: { screen: QuotesScreen, path: 'quotes/:groupId', access: 'rider' },
  Enquiries: { screen: EnquiriesScreen, path: 'enquiries', access: 'rider' },
  Enquiry: { screen: EnquiryScreen, path: 'enquiries/:enquiryId', access: 'rider' },
  WriteQuote: { screen: WriteQuoteScreen, path: 'enquiries/:enquiryId/quote', access: 'merchant' },
  MerchantApplication: { screen: ApplicationScreen, path: 'business/apply', access: 'verified' },
  MerchantInbox: { screen: MerchantInboxScreen, path: 'business', access: 'merchant' },
  EditMerchant: { screen: EditMerchantScreen, path: 'business/page', access: 'merchant' },
  OwnOffers: { screen: OwnOffersScreen, path: 'business/offers', access: 'merchant' },
  EditOffer: { screen: EditOfferScreen, path: 'business/offers/edit', access: 'merchant' },
};
