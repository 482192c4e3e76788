import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { BodyStyle, Model, Powertrain, Transmission } from '../../../domain/catalogue/model';
import { PAINTS, type Paint } from '../drawing/studio';

interface Row {
  brand: string;
  name: string;
  nameEn: string;
  powertrain?: Powertrain;
  style: BodyStyle;
  paint: Paint;
  price: number;
  abs: number;
}

export interface DemoModel extends Pick<
  Model,
  'id' | 'brandId' | 'name' | 'nameEn' | 'aliases' | 'powertrain' | 'year' | 'suggestedPrice'
> {
  specs: Model['specs'] & { style: BodyStyle };
  /** Its place in `PAINTS`. */
  paint: number;
}

const NEWEST = ['cfmoto-450sr', 'ducati-monster', 'kove-800x', 'triumph-speed-400', 'zeeho-ae8-s'];
const NICKNAMES: Record<string, string[]> = {
  'kawasaki-ninja-500': ['忍者', '小忍者'],
  'bmw-r-1300-gs': ['水鸟'],
  'ducati-monster': ['怪兽'],
};

function transmissionOf(powertrain: Powertrain, style: BodyStyle): Transmission {
  if (style === 'underbone') return 'semi_automatic';
  return powertrain === 'petrol' && style !== 'scooter' ? 'manual' : 'automatic';
}

function toModel(
  { brand, name, nameEn, powertrain = 'petrol', style, paint, price, abs, ...figures }: Row,
  index: number,
): DemoModel {
  const id = [brand, ...((nameEn || name).toLowerCase().match(/[a-z\d]+/g) ?? [])].join('-');
  return {
    id,
    brandId: brand,
    name,
    nameEn: nameEn || null,
    aliases: NICKNAMES[id] ?? [],
    powertrain,
    year: new Date().getFullYear() - (NEWEST.includes(id) ? 0 : 1 + (index % 2)),
    suggestedPrice: price,
    specs: { ...figures, style, abs: abs === 1, transmission: transmissionOf(powertrain, style) },
    paint: PAINTS.indexOf(paint),
  };
}

/** Real models with model-written, approximate figures. */
export const DEMO_MODELS: DemoModel[] = ['petrol', 'electric']
  .flatMap(table =>
    parse<Row>(readFileSync(`dev/seed/catalogue/${table}.csv`), { columns: true, cast: true }),
  )
  .map(toModel);

/** The most viewed and reviewed, in that order. */
export const POPULAR_IDS = [
  'cfmoto-450sr',
  'voge-ds525x',
  'honda-cm300',
  'kawasaki-ninja-500',
  'haojue-uhr150',
  'ktm-390-duke',
  'triumph-speed-400',
  'zeeho-ae8-s',
  'kove-450-rally',
  'honda-cb400f',
  'suzuki-gsx250r',
  'cfmoto-800mt',
];
