import { getPathFromState, type LinkingOptions, type Route } from '@react-navigation/native';
import type { Routes } from '../types/routes';
import { ROUTES } from './routes';

const config = {
  initialRouteName: 'Home' as const,
  screens: Object.fromEntries(
    Object.entries(ROUTES).flatMap(([name, { path }]) =>
      path === undefined ? [] : [[name, path]],
    ),
  ),
};

export function linkingFor(linkOrigin: string): LinkingOptions<Routes> {
  return { prefixes: ['hairpin://', linkOrigin], config };
}

export function pathOf({ name, params }: Route<string>): string {
  return getPathFromState({ routes: [{ name, params }] }, config);
}
