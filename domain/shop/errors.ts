export type ShopError =
  | 'cartChanged'
  | 'cartFull'
  | 'lineFull'
  | 'addressGone'
  | 'unpaidOrders'
  | 'returnWindowClosed'
  | 'nothingToReturn'
  | 'notDelivered'
  | 'trackingInvalid'
  | 'sizeRepeated'
  | 'gearInFlight';
