import { createContext } from 'react';

export const RouteContext = createContext({
  /** The link that opens the current screen, such as `/models/450sr`. */
  path: '/',
  /** Whether the screen sits under the dock and so has no way back. */
  topLevel: false,
});
