import type { z } from 'zod';

/**
 * Who may make a call. `signedIn` needs only a current token, so it admits riders who have no
 * profile yet or are suspended; every later level needs an active account.
 */
export type Access = 'anyone' | 'signedIn' | 'rider' | 'verified' | 'merchant' | 'staff';

export interface RateLimit {
  max: number;
  perMs: number;
}

/** A server call as both sides know it. */
export interface Contract<
  Input extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  name: `${string}.${string}`;
  access: Access;
  input: Input;
  result: Result;
  /** Counted per account, or per network address when signed out. */
  limit?: RateLimit;
}

export function contract<Input extends z.ZodType, Result extends z.ZodType>(
  terms: Contract<Input, Result>,
): Contract<Input, Result> {
  return terms;
}
