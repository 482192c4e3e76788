export type ShopRoutes = {
  Shop: undefined;
  Product: { productId: string };
  Cart: undefined;
  Checkout: undefined;
  Addresses: undefined;
  EditAddress: { addressId?: string } | undefined;
  GearOrders: undefined;
  GearOrder: { orderId: string };
  FileClaim: { orderId: string; position: string };
  Claim: { claimId: string };
};
