import { omit } from 'es-toolkit';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Identity } from '../../../domain/accounts/account';
import { Refusal } from '../../../domain/core/errors';
import {
  isOverdue,
  openSteps,
  sideOf,
  timedStep,
  withDeadline,
  type ActionOf,
  type ActorOf,
  type StateTable,
  type StepRequest,
  type Tracked,
} from '../../../domain/core/stateTable';
import { NOTICE_TEMPLATES, type Notice, type NoticeKey } from '../../../domain/inbox/notice';
import type { AuditEntry } from '../../../domain/staff/audit';
import { notifyWithin } from '../inbox/notify';
import { claimUploads, showUploadsTo } from '../media/uploads';
import { auditWithin } from '../staff/audit';
import type { Server } from './server';
import { parseDoc, stored } from './store';
import { forEachDoc } from './walk';

const TIMELINE_LENGTH = 50;

export interface Within {
  server: Server;
  transaction: Transaction;
}

/** What the server adds to a state table. */
export interface Process<Doc extends Tracked> {
  collection: string;
  schema: z.ZodType<Doc>;
  table: StateTable<Doc>;
  /** How many steps the timeline keeps. */
  remembers?: number;
  /** For notices, which also get `title` and `reason` as values, and for the audit log. */
  describe(doc: Doc): { title: AuditEntry['subject']; link: string; values?: Notice['values'] };
  /** The notice that an action sends, and to which sides. Whoever acted is left out. */
  tells: Partial<Record<ActionOf<Doc>, [NoticeKey, ...ActorOf<Doc>[]]>>;
  /** The actions that leave an audit entry, which names the table's first party. */
  audits: Partial<Record<ActionOf<Doc>, AuditEntry['action']>>;
  /** Does whatever goes with a step, reads first, and gives further fields. `doc` has its new status. */
  effects?(
    within: Within,
    doc: Doc,
    step: Doc['timeline'][number],
  ): Partial<Doc> | Promise<Partial<Doc>>;
  /** Runs after the commit, for what may not happen inside a transaction. */
  afterwards?(server: Server, id: string): Promise<void>;
}

export interface Move<Doc extends Tracked> extends Pick<StepRequest, 'reason' | 'photoUrls'> {
  action: ActionOf<Doc>;
  by: ActorOf<Doc>;
  actorId?: string;
  /** Content that changes with the step. */
  fields?: Partial<Doc>;
}

/** A tracked document as it is written. `evidenceUrls` lets a media field find the timeline's photos. */
export function storedTracked(doc: Tracked): object {
  return stored({
    ...omit(doc, ['id']),
    evidenceUrls: doc.timeline.flatMap(entry => entry.photoUrls),
  });
}

function refOf(server: Server, process: { collection: string }, id: string): DocumentReference {
  return server.db.collection(process.collection).doc(id);
}

function announce<Doc extends Tracked>(
  { server, transaction }: Within,
  process: Process<Doc>,
  doc: Doc,
  move: Move<Doc>,
): void {
  const { title, link, values } = process.describe(doc);
  const parties = process.table.parties(doc);
  const [key, ...told] = process.tells[move.action] ?? [];
  // A notice outlives its cause's author, so it holds their words only if it shows them.
  const reason =
    (key && NOTICE_TEMPLATES[key].zh.join().includes('{{reason}}') && move.reason) || '';
  for (const [side, userId] of parties) {
    if (key && userId && side !== move.by && told.some(other => other === side))
      notifyWithin(transaction, server, {
        userId,
        key,
        link,
        about: `${doc.id}/${doc.version}`,
        values: { title, reason, ...values },
      });
  }
  const action = process.audits[move.action];
  if (action && move.actorId)
    auditWithin(transaction, server, {
      actorId: move.actorId,
      action,
      subject: title,
      link,
      riderId: parties[0]?.[1] ?? null,
      reason: move.reason ?? null,
    });
}

/** Takes a step inside a transaction that has read `before`: status, timeline, deadline, notices and audit. */
export async function stepWithin<Doc extends Tracked>(
  within: Within,
  process: Process<Doc>,
  before: Doc,
  move: Move<Doc>,
): Promise<Doc> {
  const { action, by, reason, photoUrls = [] } = move;
  const at = within.server.now();
  const step = openSteps(process.table, before, by, at).find(open => open.action === action);
  if (!step) throw new Refusal('movedOn');
  if (step.needs && !reason) throw new Refusal('required');
  if ((reason && !step.needs) || (photoUrls.length > 0 && step.needs !== 'evidence'))
    throw new Refusal('invalidInput');

  const entry = { version: before.version + 1, action, by, at, reason: reason ?? null, photoUrls };
  const moved: Doc = {
    ...before,
    ...move.fields,
    status: step.to,
    version: entry.version,
    enteredAt: step.to === before.status ? before.enteredAt : at,
    timeline: [...before.timeline, entry].slice(-(process.remembers ?? TIMELINE_LENGTH)),
  };
  const doc = withDeadline(process.table, {
    ...moved,
    ...(await process.effects?.(within, moved, entry)),
  });
  within.transaction.update(refOf(within.server, process, doc.id), storedTracked(doc));
  announce(within, process, doc, move);
  return doc;
}

/** Reads a document in a transaction and hands it to `change`. */
export async function changeTracked<Doc extends Tracked, Result>(
  server: Server,
  process: Process<Doc>,
  id: string,
  change: (within: Within, doc: Doc) => Promise<Result>,
): Promise<Result> {
  const result = await server.db.runTransaction(async transaction =>
    change(
      { server, transaction },
      parseDoc(await transaction.get(refOf(server, process, id)), process.schema),
    ),
  );
  await process.afterwards?.(server, id);
  return result;
}

/**
 * Takes the step that someone asks for, on the version that they saw. If that very step was
 * already taken it succeeds quietly, and if another was it refuses.
 */
export async function takeStep<Doc extends Tracked>(
  server: Server,
  process: Process<Doc>,
  { id, seen, ...move }: StepRequest & Pick<Move<Doc>, 'fields'>,
  caller: Identity,
): Promise<void> {
  const { table } = process;
  await claimUploads(server, move.photoUrls ?? [], { ownerId: caller.uid, visibility: 'private' });
  const takenOn = (doc: Doc): Doc['timeline'][number] | undefined =>
    doc.timeline.find(entry => entry.version === seen + 1);

  const moved = await changeTracked(server, process, id, async (within, doc) => {
    const by = sideOf(table, doc, caller);
    if (
      by === null ||
      !table.steps.some(step => step.action === move.action && step.who.includes(by))
    )
      throw new Refusal('notAllowed');
    const taken = takenOn(doc);
    if (taken?.action === move.action && taken.by === by) return doc;
    if (doc.version !== seen) throw new Refusal('movedOn');
    return stepWithin(within, process, doc, { ...move, by, actorId: caller.uid });
  });
  for (const [, uid] of table.parties(moved))
    if (uid && uid !== caller.uid)
      await showUploadsTo(server, takenOn(moved)?.photoUrls ?? [], uid);
}

/** The job that takes each step whose deadline has come. */
export function takeDueSteps<Doc extends Tracked>(
  server: Server,
  process: Process<Doc>,
): Promise<void> {
  const due = server.db.collection(process.collection).where('dueAt', '<=', new Date(server.now()));
  return forEachDoc(due, ({ id }) =>
    changeTracked(server, process, id, async (within, doc) => {
      const step = timedStep(process.table, doc);
      if (step && isOverdue(doc, server.now()))
        await stepWithin(within, process, doc, { action: step.action, by: 'system' });
    }),
  );
}

/** For account deletion: the document without what one side wrote or photographed. */
export function withoutWordsOf<Doc extends Tracked>(doc: Doc, side: ActorOf<Doc>): Doc {
  return {
    ...doc,
    timeline: doc.timeline.map(entry =>
      entry.by === side ? { ...entry, reason: null, photoUrls: [] } : entry,
    ),
  };
}
