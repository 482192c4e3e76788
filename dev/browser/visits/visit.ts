import type { Page } from '@playwright/test';
import type { zh } from '../../../src/locales/zh';

/** How to reach a route in the demo. The screenshots, the `@screens` journey and the benchmark all use it. */
export interface Visit {
  path: string;
  /** The demo account to sign in as. */
  as?: string;
  /** A nearby search reads more where things lie closer together, so the benchmark lets it. */
  readsMayGrow?: boolean;
  /** Steps after the path has opened. They may change nothing on the server. */
  steps?: (page: Page, words: typeof zh) => Promise<void>;
}

/** Every route of an area. Further entries, named `Route.state`, show its other states. */
export type Visits<AreaRoutes> = Record<keyof AreaRoutes, Visit> &
  Record<`${string}.${string}`, Visit>;
