import type { Bounds } from '../core/figures';
import type { Catalogue, Order } from './catalogue';
import type { BodyStyle, Powertrain, Transmission } from './model';
import type { ModelCard } from './published';

export const FINDER_MEASURES = ['onRoad', 'seatMm', 'displacement', 'rangeKm', 'weightKg'] as const;
export type FinderMeasure = (typeof FINDER_MEASURES)[number];

export interface FinderFilters extends Partial<Record<FinderMeasure, Bounds>> {
  brandId?: string;
  powertrains?: readonly Powertrain[];
  styles?: readonly BodyStyle[];
  transmissions?: readonly Transmission[];
  absOnly?: boolean;
}

const descending = (value: number | undefined): number | undefined => value && -value;

const ORDERS = {
  cheapest: model => model.onRoad,
  dearest: model => -model.onRoad,
  lowestSeat: model => model.specs.seatMm,
  lightest: model => model.specs.weightKg,
  largestEngine: model => descending(model.specs.displacement),
  longestRange: model => descending(model.specs.rangeKm),
  fastest: model => descending(model.specs.topSpeedKmh),
} satisfies Record<string, Order>;

export type FinderSort = keyof typeof ORDERS;
export const FINDER_SORTS = Object.keys(ORDERS) as FinderSort[];

type Test = (model: ModelCard) => boolean;

function within(measure: FinderMeasure, { min = 0, max = Infinity }: Bounds): Test {
  return model => {
    const value = measure === 'onRoad' ? model.onRoad : model.specs[measure];
    return value !== undefined && value >= min && value <= max;
  };
}

function testsOf(filters: FinderFilters): Test[] {
  const { brandId, powertrains, styles, transmissions, absOnly } = filters;
  const tests = FINDER_MEASURES.flatMap(measure => {
    const bounds = filters[measure];
    return bounds ? within(measure, bounds) : [];
  });
  if (brandId) tests.push(model => model.brandId === brandId);
  if (powertrains?.length) tests.push(model => powertrains.includes(model.powertrain));
  if (styles?.length) tests.push(({ specs }) => !!specs.style && styles.includes(specs.style));
  if (transmissions?.length)
    tests.push(({ specs }) => !!specs.transmission && transmissions.includes(specs.transmission));
  if (absOnly) tests.push(model => model.specs.abs === true);
  return tests;
}

/** Models that pass every filter. A model that lacks a figure fails the filter on that figure. */
export function findModels(
  catalogue: Catalogue,
  filters: FinderFilters,
  sort: FinderSort,
): readonly ModelCard[] {
  return testsOf(filters).reduce(
    (models, test) => models.filter(test),
    catalogue.orderedBy(ORDERS[sort]),
  );
}
