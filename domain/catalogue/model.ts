import { z } from 'zod';
import { idSchema } from '../core/documents';
import { ownerPricesSchema } from './ownerPrices';
import { ratingSchema } from './review';
import { bilingualSchema } from '../core/language';

export const ELECTRIC_POWERTRAINS = ['electric_motorcycle', 'electric_moped', 'ebike'] as const;
export const POWERTRAINS = ['petrol', ...ELECTRIC_POWERTRAINS] as const;
export type Powertrain = (typeof POWERTRAINS)[number];

export const BODY_STYLES = [
  'naked',
  'sport',
  'adventure',
  'touring',
  'cruiser',
  'retro',
  'offroad',
  'scooter',
  'underbone',
  'commuter',
  'sidecar',
] as const;
export type BodyStyle = (typeof BODY_STYLES)[number];

export const TRANSMISSIONS = ['manual', 'semi_automatic', 'automatic'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

const names = {
  name: z.string(),
  nameEn: z.string().nullish(),
  /** Other things that riders call it, for search. */
  aliases: z.array(z.string()).default([]),
};

export const brandSchema = z.object({
  id: idSchema,
  ...names,
  /** An ISO 3166 code; `CN` makes a brand domestic. */
  country: z.string(),
  logoUrl: z.string().nullable(),
  archived: z.boolean().default(false),
});
export type Brand = z.infer<typeof brandSchema>;

const figure = z.number().positive().optional();

const specsSchema = z.object({
  displacement: figure,
  cylinders: figure,
  powerKw: figure,
  torqueNm: figure,
  topSpeedKmh: figure,
  weightKg: figure,
  seatMm: figure,
  tankL: figure,
  rangeKm: figure,
  batteryKwh: figure,
  style: z.enum(BODY_STYLES).optional(),
  abs: z.boolean().optional(),
  transmission: z.enum(TRANSMISSIONS).optional(),
});

export const modelSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  ...names,
  powertrain: z.enum(POWERTRAINS),
  year: z.int(),
  suggestedPrice: z.int(),
  specs: specsSchema,
  photoUrls: z.array(z.string()),
  soundUrls: z.array(z.string()).default([]),
  archived: z.boolean().default(false),
  /** How the clips were made, such as "Stock exhaust, from one metre". */
  soundNote: bilingualSchema.nullish(),
  viewCount7d: z.int().default(0),
  viewCount30d: z.int().default(0),
  rating: ratingSchema.nullable().default(null),
  ownerPrices: ownerPricesSchema.nullable().default(null),
});
export type Model = z.infer<typeof modelSchema>;

export type LicenceClass = 'none' | 'F' | 'E' | 'D';

/** The lowest class of Chinese driving licence that covers a bike. */
export function licenceFor({
  powertrain,
  specs,
}: Pick<Model, 'powertrain' | 'specs'>): LicenceClass {
  if (powertrain === 'ebike') return 'none';
  if (specs.style === 'sidecar') return 'D';
  const petrolMoped =
    (specs.displacement ?? Infinity) <= 50 && (specs.topSpeedKmh ?? Infinity) <= 50;
  return powertrain === 'electric_moped' || petrolMoped ? 'F' : 'E';
}
