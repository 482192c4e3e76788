import type { MarketRoutes } from '../../../src/types/routes/market';
import type { Visits } from './visit';

const LISTING = '/listings/demo-450sr';

export const marketVisits: Visits<MarketRoutes> = {
  Market: { path: '/market' },
  'Market.brand': {
    path: '/market',
    steps: (page, words) => page.getByRole('button', { name: words.market.brand }).click(),
  },
  Listing: { path: LISTING },
  'Listing.own': { path: LISTING, as: 'seller' },
  'Listing.lastYear': { path: '/listings/demo-old' },
  'Listing.rejected': { path: '/listings/demo-rejected', as: 'seller' },
  ListingChat: { path: `${LISTING}/chat`, as: 'rider' },
  BuyListing: { path: `${LISTING}/buy`, as: 'rider' },
  ModelListings: { path: '/models/cfmoto-450sr/used' },
  Sell: { path: '/sell', as: 'rider' },
  'Sell.edit': { path: '/sell?listingId=demo-450sr', as: 'seller' },
  OwnListings: { path: '/me/listings', as: 'seller' },
  SavedSearches: { path: '/me/searches', as: 'rider' },
  'Favourites.listings': {
    path: '/me/favourites',
    as: 'rider',
    steps: (page, words) => page.getByRole('tab', { name: words.market.usedBikes }).click(),
  },
  Trades: { path: '/trades', as: 'rider' },
  Trade: { path: '/trades/demo-handed-over', as: 'rider' },
  'Trade.paid': { path: '/trades/demo-paid', as: 'seller' },
  'Trade.disputed': { path: '/trades/demo-disputed', as: 'seller' },
  'Trade.dispute': {
    path: '/trades/demo-handed-over',
    as: 'rider',
    steps: (page, words) => page.getByRole('button', { name: words.escrow.do.dispute }).click(),
  },
};
