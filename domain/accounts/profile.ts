import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { languageSchema } from '../core/language';
import { because, textField } from '../input/fields';
import { citySchema } from '../places/cities';
import { roleSchema } from './account';

/** The date of the terms and privacy notice that a new rider accepts. */
export const TERMS_VERSION = '2027-01-08';

export const profileContentSchema = z.object({ displayName: textField(1, 24), city: citySchema });

/** The public side of a rider. */
export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  city: z.string(),
  avatarUrl: z.string().nullable(),
  role: roleSchema,
  /** Null while the rider keeps off the leaderboard. */
  totalKm: z.number().nullable(),
  createdAt: timeSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const preferencesSchema = z.object({
  /** The language of mail and SMS. */
  language: languageSchema,
  mutedKinds: z.array(z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const welcomeSchema = profileContentSchema.extend({
  acceptsTerms: z.boolean().refine(accepted => accepted, because('termsNeeded')),
});

/** Creates the account after the first sign-in. Calling it again changes nothing. */
export const openAccount = contract({
  name: 'accounts.open',
  access: 'signedIn',
  input: welcomeSchema.extend({ language: languageSchema }),
  result: z.void(),
});

export const deleteAccount = contract({
  name: 'accounts.delete',
  access: 'signedIn',
  input: z.object({}),
  result: z.void(),
});
