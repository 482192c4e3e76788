export type ArticlesRoutes = {
  Articles: { modelId?: string } | undefined;
  Article: { articleId: string };
};
