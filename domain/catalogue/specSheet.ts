import {
  licenceFor,
  type BodyStyle,
  type LicenceClass,
  type Model,
  type Powertrain,
  type Transmission,
} from './model';

export const MAX_COMPARED = 4;

export type Specified = Pick<Model, 'powertrain' | 'suggestedPrice' | 'specs'>;

/** Which end of each figure wins a comparison. Seat height and engine size are matters of taste. */
const FIGURES = {
  suggestedPrice: Math.min,
  rangeKm: Math.max,
  displacement: null,
  cylinders: null,
  topSpeedKmh: Math.max,
  powerKw: Math.max,
  torqueNm: Math.max,
  batteryKwh: Math.max,
  tankL: Math.max,
  weightKg: Math.min,
  seatMm: null,
};
export type SpecFigure = keyof typeof FIGURES;

export type Spec =
  | { key: SpecFigure; value: number | undefined }
  | { key: 'powertrain'; value: Powertrain }
  | { key: 'style'; value: BodyStyle | undefined }
  | { key: 'transmission'; value: Transmission | undefined }
  | { key: 'abs'; value: boolean | undefined }
  | { key: 'licence'; value: LicenceClass };

/** Every line of a model's spec table, known or not, always in the same order. */
export function specSheet(model: Specified): Spec[] {
  const figures = { ...model.specs, suggestedPrice: model.suggestedPrice };
  return [
    ...(Object.keys(FIGURES) as SpecFigure[]).map(key => ({ key, value: figures[key] })),
    { key: 'abs', value: model.specs.abs },
    { key: 'transmission', value: model.specs.transmission },
    { key: 'style', value: model.specs.style },
    { key: 'powertrain', value: model.powertrain },
    { key: 'licence', value: licenceFor(model) },
  ];
}

export interface ComparisonRow {
  key: Spec['key'];
  differs: boolean;
  cells: { spec: Spec; best: boolean }[];
}

function bestOf(key: Spec['key'], specs: readonly Spec[]): number | null {
  const pick = key in FIGURES ? FIGURES[key as SpecFigure] : null;
  const known = specs.flatMap(({ value }) => (typeof value === 'number' ? value : []));
  return pick && new Set(known).size > 1 ? pick(...known) : null;
}

/** One row for each spec that any of the models has. */
export function compareModels(models: readonly Specified[]): ComparisonRow[] {
  const sheets = models.map(specSheet);
  return (sheets[0] ?? []).flatMap(({ key }, line) => {
    const specs = sheets.flatMap(sheet => sheet[line] ?? []);
    if (specs.every(spec => spec.value === undefined)) return [];
    const best = bestOf(key, specs);
    return {
      key,
      differs: new Set(specs.map(spec => spec.value)).size > 1,
      cells: specs.map(spec => ({ spec, best: spec.value === best })),
    };
  });
}
