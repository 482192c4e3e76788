import type { TFunction } from 'i18next';
import type { Spec, SpecFigure, Specified } from '../../domain/catalogue/specSheet';
import { groupDigits, yuan } from '../../domain/core/figures';
import { dotted } from './text';

export const UNITS: Record<Exclude<SpecFigure, 'suggestedPrice'>, string> = {
  displacement: ' cc',
  cylinders: '',
  powerKw: ' kW',
  torqueNm: ' N·m',
  topSpeedKmh: ' km/h',
  weightKg: ' kg',
  seatMm: ' mm',
  tankL: ' L',
  rangeKm: ' km',
  batteryKwh: ' kWh',
};

export function figureText(key: SpecFigure, value: number): string {
  return key === 'suggestedPrice' ? yuan(value) : groupDigits(value, 2) + UNITS[key];
}

export function specText(t: TFunction, spec: Spec): string {
  if (spec.value === undefined) return '—';
  switch (spec.key) {
    case 'powertrain':
      return t(`catalogue.powertrains.${spec.value}`);
    case 'style':
      return t(`catalogue.styles.${spec.value}`);
    case 'transmission':
      return t(`catalogue.transmissions.${spec.value}`);
    case 'licence':
      return t(`catalogue.licences.${spec.value}`);
    case 'abs':
      return t(spec.value ? 'catalogue.fitted' : 'catalogue.notFitted');
    default:
      return figureText(spec.key, spec.value);
  }
}

type Headline = keyof typeof UNITS;

/** The figures that a buyer asks for first. Electric bikes lead with range and top speed. */
export function headlineFigures({
  powertrain,
  specs,
}: Specified): { key: Headline; text: string }[] {
  const leading: Headline[] =
    powertrain === 'petrol' ? ['displacement', 'powerKw'] : ['rangeKm', 'topSpeedKmh'];
  return [...leading, 'seatMm' as const, 'weightKg' as const].flatMap(key => {
    const value = specs[key];
    return value === undefined ? [] : { key, text: figureText(key, value) };
  });
}

/** The headline figures, two to a line. */
export function headlineLines(model: Specified): [string, string] {
  const texts = headlineFigures(model).map(figure => figure.text);
  return [dotted(...texts.slice(0, 2)), dotted(...texts.slice(2))];
}
