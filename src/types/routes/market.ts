export type MarketRoutes = {
  Market: undefined;
  Listing: { listingId: string };
  ListingChat: { listingId: string };
  BuyListing: { listingId: string };
  ModelListings: { modelId: string };
  Sell: { listingId?: string } | undefined;
  OwnListings: undefined;
  SavedSearches: undefined;
  Trades: undefined;
  Trade: { orderId: string };
};
