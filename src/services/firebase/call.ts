import { signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import type { Contract } from '../../../domain/core/contract';
import { isRefusal } from '../../../domain/core/errors';
import { SECOND } from '../../../domain/core/time';
import { firebase } from './clients';
import { answered } from './failures';

export async function call<Input extends z.ZodType, Result extends z.ZodType>(
  { name }: Contract<Input, Result>,
  input: z.input<Input>,
): Promise<z.output<Result>> {
  const { auth, functions } = firebase();
  // The SDK would send an undefined field as null.
  const request: unknown = JSON.parse(JSON.stringify({ name, input }));
  try {
    return (
      await answered(
        httpsCallable<unknown, z.output<Result>>(functions, 'api')(request),
        30 * SECOND,
      )
    ).data;
  } catch (error) {
    if (isRefusal(error, 'sessionExpired')) await signOut(auth);
    throw error;
  }
}
