import { createContext, use } from 'react';
import type { Platform } from '../types/platform';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('No entry point has handed in a Platform');
  return platform;
}
