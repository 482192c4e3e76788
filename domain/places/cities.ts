import { z } from 'zod';
import type { Language } from '../core/language';
import { because } from '../input/fields';
import { wordsOf } from '../input/words';
import divisions from './divisions.json';

/** A prefecture-level division. Documents store its six-digit national code. */
export interface City {
  code: string;
  zh: string;
  en: string;
  province: Record<Language, string>;
  /** Its official name, pinyin and pinyin initials. */
  spellings: string[];
}

const provinces: Record<string, string[]> = divisions.provinces;

const CITIES: City[] = divisions.cities.map(([code = '', zh = '', en = '', ...spellings]) => {
  const [provinceZh = '', provinceEn = ''] = provinces[code.slice(0, 2)] ?? [];
  return { code, zh, en, province: { zh: provinceZh, en: provinceEn }, spellings };
});

const byCode = new Map(CITIES.map(city => [city.code, city]));

export const LARGE_CITIES = [
  '110100',
  '310100',
  '440100',
  '440300',
  '510100',
  '500100',
  '330100',
  '610100',
];

export const citySchema = z
  .string()
  .min(1)
  .refine(code => byCode.has(code), because('cityUnknown'));

export function cityName(language: Language, code: string): string {
  return byCode.get(code)?.[language] ?? '';
}

/** As a parcel needs it. A municipality is its own province, and is named once. */
export function cityWithProvince(language: Language, code: string): string {
  const city = byCode.get(code);
  return city ? [...new Set([city.province[language], city[language]])].join(' ') : '';
}

const compact = (text: string): string => wordsOf(text).join('');

/** Cities by name, pinyin or initials, then the other cities of a province of that name. */
export function findCities(query: string): City[] {
  const typed = compact(query);
  if (typed === '') return CITIES;
  const begins = (text: string): boolean => compact(text).startsWith(typed);
  const named = CITIES.filter(city => [city.zh, city.en, ...city.spellings].some(begins));
  const inProvince = CITIES.filter(
    ({ province }) => begins(`${province.zh}省`) || begins(province.en),
  );
  return [...new Set([...named, ...inProvince])];
}
