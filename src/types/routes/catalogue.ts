export type CatalogueRoutes = {
  NewBikes: undefined;
  Electric: undefined;
  Brand: { brandId: string };
  Model: { modelId: string };
  Finder: undefined;
  Compare: undefined;
  Calculator: { modelId?: string } | undefined;
  Ranking: undefined;
  Reviews: { modelId: string };
  WriteReview: { modelId: string };
  ReportPrice: { modelId: string };
};
