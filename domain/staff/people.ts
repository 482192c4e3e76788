import { z } from 'zod';
import { accountSchema } from '../accounts/account';
import { profileSchema } from '../accounts/profile';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { textField } from '../input/fields';

const personSchema = profileSchema.extend({
  ...accountSchema.pick({ status: true, statusReason: true }).shape,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  verified: z.boolean(),
});
/** A rider as staff see them. */
export type Person = z.infer<typeof personSchema>;

/** By e-mail address, mobile number or the start of a name. An empty query lists the staff. */
export const findPeople = contract({
  name: 'staff.findPeople',
  access: 'staff',
  input: z.object({ query: textField(0, 254) }),
  result: z.array(personSchema),
});

export const getPerson = contract({
  name: 'staff.getPerson',
  access: 'staff',
  input: z.object({ uid: idSchema }),
  result: personSchema,
});

const STANDING_CHANGES = ['grant', 'revoke', 'suspend', 'reinstate'] as const;
export type StandingChange = (typeof STANDING_CHANGES)[number];

/** Merchants cannot be staff, since staff vet them, and staff lose the role before they can be suspended. */
export function standingChangesFor({ role, status, verified }: Person): StandingChange[] {
  if (status !== 'active') return status === 'suspended' ? ['reinstate'] : [];
  if (role === 'staff') return ['revoke'];
  return role === 'rider' && verified ? ['grant', 'suspend'] : ['suspend'];
}

export const changeStanding = contract({
  name: 'staff.changeStanding',
  access: 'staff',
  input: z.object({ uid: idSchema, change: z.enum(STANDING_CHANGES), reason: textField(1, 200) }),
  result: z.void(),
});
