import { z } from 'zod';
import { contract } from '../core/contract';
import { languageSchema } from '../core/language';
import { HOUR, MINUTE } from '../core/time';
import { emailField, mobileField } from '../input/contact';
import { because } from '../input/fields';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MS = 10 * MINUTE;
export const CODE_TRIES = 5;

const CHANNELS = ['email', 'phone'] as const;
export type Channel = (typeof CHANNELS)[number];

export const destinationSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), address: emailField }),
  z.object({ channel: z.literal('phone'), address: mobileField }),
]);
/** Where a code goes. */
export type Destination = z.output<typeof destinationSchema>;

export const codeField = z
  .string()
  .max(40)
  .transform(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine(
    code => code.length === CODE_LENGTH && /^\d+$/.test(code),
    because('codeMalformed', { digits: CODE_LENGTH }),
  );

export const MIN_PASSWORD_LENGTH = 8;
export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(128);

export const customTokenSchema = z.object({ token: z.string() });

/** The channels for which the server has a sender. */
export const listChannels = contract({
  name: 'accounts.channels',
  access: 'anyone',
  input: z.object({}),
  result: z.array(z.enum(CHANNELS)),
});

/** Answers alike whether or not the address has an account. */
export const sendCode = contract({
  name: 'accounts.sendCode',
  access: 'anyone',
  input: z.object({ to: destinationSchema, language: languageSchema }),
  result: z.void(),
});

/** Signs in, or up, whoever holds the address. With `newPassword` it is a password reset. */
export const redeemCode = contract({
  name: 'accounts.redeemCode',
  access: 'anyone',
  input: z.object({
    to: destinationSchema,
    code: codeField,
    newPassword: newPasswordField.optional(),
  }),
  result: customTokenSchema,
  limit: { max: 120, perMs: HOUR },
});

/** Proves the e-mail address of the account that is signed in. */
export const verifyEmail = contract({
  name: 'accounts.verifyEmail',
  access: 'rider',
  input: z.object({ code: codeField }),
  result: z.void(),
});

export const addPhone = contract({
  name: 'accounts.addPhone',
  access: 'verified',
  input: z.object({ phone: mobileField, code: codeField }),
  result: z.void(),
});
