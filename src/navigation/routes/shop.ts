import { AddressesScreen } from '../../screens/shop/AddressesScreen';
import { CartScreen } from '../../screens/shop/CartScreen';
import { CheckoutScreen } from '../../screens/shop/CheckoutScreen';
import { ClaimScreen } from '../../screens/shop/ClaimScreen';
import { EditAddressScreen } from '../../screens/shop/EditAddressScreen';
import { FileClaimScreen } from '../../screens/shop/FileClaimScreen';
import { GearOrderScreen } from '../../screens/shop/GearOrderScreen';
import { GearOrdersScreen } from '../../screens/shop/GearOrdersScreen';
import { ProductScreen } from '../../screens/shop/ProductScreen';
import { ShopScreen } from '../../screens/shop/ShopScreen';
import type { ShopRoutes } from '../../types/routes/shop';
import type { RouteTable } from '../routeTable';

export const shopRoutes: RouteTable<ShopRoutes> = {
  Shop: { screen: ShopScreen, path: 'gear' },
  Product: { screen: ProductScreen, path: 'gear/:productId' },
  Cart: { screen: CartScreen, path: 'cart' },
  Checkout: { screen: CheckoutScreen, path: 'checkout', access: 'verified' },
  Addresses: { screen: AddressesScreen, path: 'me/addresses', access: 'rider' },
  EditAddress: { screen: EditAddressScreen, path: 'me/addresses/edit', access: 'rider' },
  GearOrders: { screen: GearOrdersScreen, path: 'orders', access: 'rider' },
  GearOrder: { screen: GearOrderScreen, path: 'orders/:orderId', access: 'rider' },
  FileClaim: { screen: FileClaimScreen, path: 'orders/:orderId/claim/:position', access: 'rider' },
  Claim: { screen: ClaimScreen, path: 'claims/:claimId', access: 'rider' },
};
