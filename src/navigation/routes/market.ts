import { BuyListingScreen } from '../../screens/market/BuyListingScreen';
import { ListingChatScreen } from '../../screens/market/ListingChatScreen';
import { ListingScreen } from '../../screens/market/ListingScreen';
import { MarketScreen } from '../../screens/market/MarketScreen';
import { ModelListingsScreen } from '../../screens/market/ModelListingsScreen';
import { OwnListingsScreen } from '../../screens/market/OwnListingsScreen';
import { SavedSearchesScreen } from '../../screens/market/SavedSearchesScreen';
import { SellScreen } from '../../screens/market/SellScreen';
import { TradeScreen } from '../../screens/market/TradeScreen';
import { TradesScreen } from '../../screens/market/TradesScreen';
import type { MarketRoutes } from '../../types/routes/market';
import type { RouteTable } from '../routeTable';

export const marketRoutes: RouteTable<MarketRoutes> = {
  Market: { screen: MarketScreen, path: 'market' },
  Listing: { screen: ListingScreen, path: 'listings/:listingId' },
  ListingChat: { screen: ListingChatScreen, path: 'listings/:listingId/chat', access: 'verified' },
  BuyListing: { screen: BuyListingScreen, path: 'listings/:listingId/buy', access: 'verified' },
  ModelListings: { screen: ModelListingsScreen, path: 'models/:modelId/used' },
  Sell: { screen: SellScreen, path: 'sell', access: 'verified' },
  OwnListings: { screen: OwnListingsScreen, path: 'me/listings', access: 'rider' },
  SavedSearches: { screen: SavedSearchesScreen, path: 'me/searches', access: 'rider' },
  Trades: { screen: TradesScreen, path: 'trades', access: 'rider' },
  Trade: { screen: TradeScreen, path: 'trades/:orderId', access: 'rider' },
};
