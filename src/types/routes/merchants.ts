type OfferParams = { offerId: string; firstDay?: string; lastDay?: string };

export type MerchantsRoutes = {
  Dealers: undefined;
  RepairShops: undefined;
  Schools: undefined;
  RentalFirms: undefined;
  Rental: undefined;
  Merchant: { merchantId: string };
  Vehicle: OfferParams;
  BookOffer: OfferParams;
  Tow: { merchantId: string };
  Bookings: undefined;
  Booking: { bookingId: string };
  AskPrice: { modelId?: string; merchantId?: string } | undefined;
  Quotes: { groupId: string };
  Enquiries: undefined;
  Enquiry: { enquiryId: string; tab?: string };
  WriteQuote: { enquiryId: string };
  MerchantApplication: undefined;
  MerchantInbox: undefined;
  EditMerchant: undefined;
  OwnOffers: undefined;
  EditOffer: { offerId?: string } | undefined;
};
