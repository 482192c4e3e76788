import type { ShopRoutes } from '../../../src/types/routes/shop';
import type { Visit, Visits } from './visit';

const as = 'rider';
const HELMET = '/gear/demo-apex';
const DELIVERED = '/orders/demo-gear-delivered';

/** However often it runs, the cart holds one helmet. */
const buyNow: NonNullable<Visit['steps']> = async (page, words) => {
  await page.getByRole('radio', { name: 'M', exact: true }).click();
  await page.getByRole('button', { name: words.shop.buyNow }).click();
};

export const shopVisits: Visits<ShopRoutes> = {
  Shop: { path: '/gear' },
  Product: { path: HELMET },
  'Product.size': {
    path: '/gear/demo-kerb',
    steps: (page, words) => page.getByRole('button', { name: words.shop.addToCart }).click(),
  },
  Cart: {
    as,
    path: HELMET,
    async steps(page, words) {
      await buyNow(page, words);
      await page.goto('/cart');
    },
  },
  'Cart.empty': { path: '/cart' },
  Checkout: { as, path: HELMET, steps: buyNow },
  Addresses: { as, path: '/me/addresses' },
  EditAddress: { as, path: '/me/addresses/edit?addressId=demo-rider' },
  GearOrders: { as, path: '/orders' },
  GearOrder: { as, path: DELIVERED },
  'GearOrder.return': {
    as,
    path: DELIVERED,
    steps: (page, words) => page.getByRole('button', { name: words.orders.do.askReturn }).click(),
  },
  'GearOrder.closed': { as, path: '/orders/demo-gear-8-days' },
  FileClaim: { as, path: '/orders/demo-gear-8-days/claim/0' },
  Claim: { as, path: '/claims/demo-gear-counterfeit_0' },
  'StaffQueue.shipping': { as: 'staff', path: '/staff?tab=shipping' },
  'StaffQueue.returns': { as: 'staff', path: '/staff?tab=returns' },
  'StaffQueue.claims': { as: 'staff', path: '/staff?tab=claims' },
};
