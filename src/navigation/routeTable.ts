import type { ComponentType } from 'react';
import type { Access } from '../../domain/core/contract';
import type { Routes, ScreenProps } from '../types/routes';

export interface RouteEntry<Name extends keyof Routes> {
  screen: ComponentType<ScreenProps<Name>>;
  /** What follows `hairpin://` or the link origin. Links that were shared must keep working. */
  path?: string;
  /** Anyone else is shown sign-in, or why they may not enter, in place of the screen. */
  access?: Access;
}

export type RouteTable<Area> = { [Name in keyof Area & keyof Routes]: RouteEntry<Name> };
