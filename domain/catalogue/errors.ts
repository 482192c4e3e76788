export type CatalogueError =
  'compareFull' | 'countryUnclear' | 'priceImplausible' | 'onRoadBelowBare' | 'purchaseDateOutside';
