import { z } from 'zod';
import { idSchema } from '../core/documents';
import { bilingualField } from '../input/bilingual';
import { amountField, because, measureField, orBlank, textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';
import { BODY_STYLES, POWERTRAINS, TRANSMISSIONS, type Model } from './model';

// What staff type or import.

export const MAX_MODELS = 12_000;
export const MAX_MODEL_PHOTOS = 12;
export const MAX_MODEL_SOUNDS = 4;

const aliasesField = z
  .union([z.string().max(400), z.array(z.string())])
  .transform(typed =>
    (typeof typed === 'string' ? typed.split(/[,，、;；]/) : typed).filter(
      alias => alias.trim() !== '',
    ),
  )
  .pipe(z.array(textField(1, 20)).max(8));

const names = { name: textField(1, 80), nameEn: textField(0, 80), aliases: aliasesField };

export const brandContentSchema = z.object({
  ...names,
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine(code => /^([A-Z]{2})?$/.test(code), because('countryUnclear')),
  logoUrl: mediaUrlSchema.nullable(),
});

/** Spec tables write 0 for "not known". */
function figure(max: number, unit: string): z.ZodType<number | null, string | number | null> {
  return orBlank(measureField(max, unit)).transform(value => value || null);
}

export const modelContentSchema = z.object({
  ...names,
  brandId: idSchema,
  powertrain: z.enum(POWERTRAINS),
  year: measureField(new Date().getFullYear() + 2, '年?款?').pipe(z.int().min(1885)),
  suggestedPrice: amountField(1, 10_000_000),
  specs: z.object({
    displacement: figure(10_000, 'cc|ml'),
    cylinders: figure(12, '缸'),
    powerKw: figure(999, 'kw|千瓦'),
    torqueNm: figure(5000, 'n[·.]?m|牛米'),
    topSpeedKmh: figure(700, 'km/h'),
    weightKg: figure(3000, 'kg|公斤|千克'),
    seatMm: figure(2000, 'mm|毫米'),
    tankL: figure(100, 'l|升'),
    rangeKm: figure(2000, 'km|公里'),
    batteryKwh: figure(100, 'kwh|度'),
    style: z.enum(BODY_STYLES).nullable(),
    abs: z.boolean().nullable(),
    transmission: z.enum(TRANSMISSIONS).nullable(),
  }),
  photoUrls: z.array(mediaUrlSchema).max(MAX_MODEL_PHOTOS),
  soundUrls: z.array(mediaUrlSchema).max(MAX_MODEL_SOUNDS),
  soundNote: bilingualField(0, 60),
});

export const UNKNOWN_SPECS = Object.fromEntries(
  Object.keys(modelContentSchema.shape.specs.shape).map(key => [key, null]),
);

/** Names that differ only in case, width, spaces or hyphens are the same name. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\u200b\ufeff-]/g, '');
}

/** What makes two entries the same model. */
export function modelKey({
  brandId,
  name,
  year,
}: Pick<Model, 'brandId' | 'name' | 'year'>): string {
  return [brandId, nameKey(name), year].join('/');
}
