import { z } from 'zod';
import {
  accessProblem,
  accountSchema,
  type Account,
  type Identity,
} from '../../../domain/accounts/account';
import type { Access, Contract } from '../../../domain/core/contract';
import { Refusal } from '../../../domain/core/errors';
import { spend } from './limits';
import type { Caller, Handler, Server } from './server';
import { parseIfPresent } from './store';

type Run<Input extends z.ZodType, Result extends z.ZodType, Who> = (
  server: Server,
  input: z.output<Input>,
  who: Who,
) => Promise<z.input<Result>>;

/** Implements a contract that anyone may call. */
export function handleOpen<Input extends z.ZodType, Result extends z.ZodType>(
  contract: Contract<Input, Result>,
  run: Run<Input, Result, Caller>,
): Handler {
  return { contract, run };
}

/** Implements a contract whose caller is signed in. `rider.role` is current, even on an old token. */
export function handle<Input extends z.ZodType, Result extends z.ZodType>(
  contract: Contract<Input, Result>,
  run: Run<Input, Result, Identity>,
): Handler {
  return handleOpen(contract, (server, input, { identity, account }) => {
    if (!identity) throw new Refusal('signInNeeded');
    return run(server, input, {
      ...identity,
      role: account?.role === identity.role ? identity.role : 'rider',
    });
  });
}

/** Refuses whoever lacks `access`, going by their account document as well as their token. */
export async function admit(
  server: Server,
  access: Access,
  identity: Identity | null,
): Promise<Account | null> {
  const account =
    identity && access !== 'anyone'
      ? parseIfPresent(await server.db.doc(`accounts/${identity.uid}`).get(), accountSchema)
      : null;
  const problem = accessProblem(access, identity, account);
  if (problem) throw new Refusal(problem);
  return account;
}

/** Parses input, or refuses with the code of the first rule that it breaks. */
export function accept<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const broken =
    issue?.code === 'custom'
      ? (issue.params as Pick<Refusal, 'code' | 'values'> | undefined)
      : undefined;
  throw new Refusal(broken?.code ?? 'invalidInput', broken?.values, { cause: parsed.error });
}

const requestSchema = z.object({ name: z.string(), input: z.unknown() });

/** The one way in for every call: it authorises, validates and rate-limits, then runs the handler. */
export async function answerCall(
  server: Server,
  request: unknown,
  { identity, ip }: Omit<Caller, 'account'>,
): Promise<unknown> {
  const { name, input } = accept(requestSchema, request);
  const handler = server.areas
    .flatMap(area => area.handlers)
    .find(({ contract }) => contract.name === name);
  if (!handler) throw new Refusal('notFound');
  const { contract } = handler;
  const account = await admit(server, contract.access, identity);
  const accepted = accept(contract.input, input);
  if (contract.limit) await spend(server, [name, identity?.uid ?? ip], contract.limit);
  return handler.run(server, accepted, { identity, account, ip });
}
