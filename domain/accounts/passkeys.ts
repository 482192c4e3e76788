import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { HOUR } from '../core/time';
import { textField } from '../input/fields';
import { customTokenSchema } from './signIn';

export const MAX_PASSKEYS = 10;

// WebAuthn's JSON passes through whole; the authenticator and the verifying library read it.
const optionsSchema = z.object({ challenge: z.string() });
const credentialSchema = z.custom<{ id: string }>(
  value => z.object({ id: z.string().max(1400) }).safeParse(value).success,
);

export type PasskeyOptions = z.infer<typeof optionsSchema>;
export type PasskeyCredential = z.infer<typeof credentialSchema>;

const ceremonySchema = z.object({ ceremonyId: idSchema, options: optionsSchema });
const answerSchema = z.object({ ceremonyId: idSchema, credential: credentialSchema });

export const passkeySchema = z.object({
  id: idSchema,
  userId: idSchema,
  label: z.string(),
  createdAt: timeSchema,
  lastUsedAt: timeSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const beginAddingPasskey = contract({
  name: 'accounts.beginAddingPasskey',
  access: 'verified',
  input: z.object({}),
  result: ceremonySchema,
  limit: { max: 20, perMs: HOUR },
});

export const finishAddingPasskey = contract({
  name: 'accounts.finishAddingPasskey',
  access: 'verified',
  input: answerSchema.extend({ label: textField(1, 40) }),
  result: z.void(),
});

export const removePasskey = contract({
  name: 'accounts.removePasskey',
  access: 'rider',
  input: z.object({ id: idSchema }),
  result: z.void(),
});

export const beginPasskeySignIn = contract({
  name: 'accounts.beginPasskeySignIn',
  access: 'anyone',
  input: z.object({}),
  result: ceremonySchema,
  limit: { max: 120, perMs: HOUR },
});

export const finishPasskeySignIn = contract({
  name: 'accounts.finishPasskeySignIn',
  access: 'anyone',
  input: answerSchema,
  result: customTokenSchema,
});
