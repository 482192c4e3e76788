export type CatalogueError =
  'compareFull' | 'priceImplausible' | 'onRoadBelowBare' | 'purchaseDateOutside';
