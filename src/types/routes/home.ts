export type HomeRoutes = {
  Home: undefined;
  Search: undefined;
  Photos: { urls: string[]; index: number };
  NotFound: undefined;
};
