import { z } from 'zod';
import type { Access } from '../core/contract';
import { timeSchema } from '../core/documents';
import type { ErrorCode } from '../core/errors';
import { MINUTE } from '../core/time';

export const roleSchema = z.enum(['rider', 'merchant', 'staff']);
export type Role = z.infer<typeof roleSchema>;

/** The server's word on a rider. It overrules an ID token, which can be an hour out of date. */
export const accountSchema = z.object({
  role: roleSchema,
  status: z.enum(['active', 'suspended', 'deleting']),
  statusReason: z.string().nullable(),
  /** Sessions that began before this are over. */
  validAfter: timeSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** What an ID token says of its holder. */
export const identitySchema = z.object({
  uid: z.string(),
  role: roleSchema,
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  phone: z.string().nullable(),
  signedInAt: timeSchema,
});
export type Identity = z.infer<typeof identitySchema>;

const claimsSchema = z.object({
  role: roleSchema.catch('rider'),
  email: z.string().nullable().catch(null),
  email_verified: z.boolean().catch(false),
  phone_number: z.string().nullable().catch(null),
  auth_time: z.coerce.number(),
});

export function identityOf(uid: string, token: object): Identity {
  const claims = claimsSchema.parse(token);
  return {
    uid,
    role: claims.role,
    email: claims.email,
    emailVerified: claims.email_verified,
    phone: claims.phone_number,
    signedInAt: claims.auth_time * 1000,
  };
}

export function isVerified(identity: Identity): boolean {
  return identity.emailVerified || identity.phone !== null;
}

/** Whether the rider signed in recently enough to delete the account. */
export function isFresh(identity: Identity, now: number): boolean {
  return now - identity.signedInAt <= 5 * MINUTE;
}

/** Why someone may not do what needs `access`, or null if they may. Server and screens both ask. */
export function accessProblem(
  access: Access,
  identity: Identity | null,
  account: Account | null,
): ErrorCode | null {
  if (access === 'anyone') return null;
  if (!identity) return 'signInNeeded';
  if (account && (account.status === 'deleting' || identity.signedInAt < account.validAfter))
    return 'sessionExpired';
  if (access === 'signedIn') return null;
  if (!account) return 'profileNeeded';
  if (account.status === 'suspended') return 'suspended';
  if (access === 'rider') return null;
  if (access === 'verified') return isVerified(identity) ? null : 'verificationNeeded';
  return account.role === access && identity.role === access ? null : 'notAllowed';
}
