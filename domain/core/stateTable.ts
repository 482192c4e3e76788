import { z } from 'zod';
import { textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';
import { idSchema, timeSchema } from './documents';

export interface TimelineEntry<Action extends string = string, Actor extends string = string> {
  /** The version that this step made. */
  version: number;
  action: Action;
  /** A side, such as `buyer`, and never an account. */
  by: Actor;
  at: number;
  reason: string | null;
  photoUrls: string[];
}

/** A document that moves through a state table. */
export interface Tracked<
  Status extends string = string,
  Action extends string = string,
  Actor extends string = string,
> {
  id: string;
  status: Status;
  /** Counts its steps. Whoever acts names the version that they saw. */
  version: number;
  /** When it took its present status. */
  enteredAt: number;
  /** When the table moves it on by itself. */
  dueAt: number | null;
  timeline: TimelineEntry<Action, Actor>[];
}

export type ActionOf<Doc extends Tracked> = Doc['timeline'][number]['action'];
export type ActorOf<Doc extends Tracked> = Doc['timeline'][number]['by'];

type Shape<Fields> = { [Name in keyof Fields]: z.ZodType<Fields[Name]> };

/** The fields to spread into a tracked document's schema. */
export function trackedFields<
  const Status extends string,
  const Action extends string,
  const Party extends string,
>(
  statuses: readonly Status[],
  actions: readonly Action[],
  parties: readonly Party[],
): Shape<Tracked<Status, Action, Party | 'staff' | 'system'>> {
  return {
    id: idSchema,
    status: z.literal(statuses),
    version: z.int(),
    enteredAt: timeSchema,
    dueAt: timeSchema.nullable(),
    timeline: z.array(
      z.object({
        version: z.int(),
        action: z.literal(actions),
        by: z.literal([...parties, 'staff', 'system']),
        at: timeSchema,
        reason: z.string().nullable(),
        photoUrls: z.array(z.string()),
      }),
    ),
  };
}

export interface Step<Doc extends Tracked> {
  from: readonly Doc['status'][];
  action: ActionOf<Doc>;
  /** Parties, `staff`, or `system` for the server itself. */
  who: readonly ActorOf<Doc>[];
  to: Doc['status'];
  /** The server takes the step at this moment, and from then on nobody may take another. */
  deadline?: (doc: Doc) => number;
  /** A further condition, such as a window that is still open. */
  when?: (doc: Doc, now: number) => boolean;
  /** Evidence is a reason with private photos. */
  needs?: 'reason' | 'evidence';
}

export interface StateTable<Doc extends Tracked> {
  /** The account behind each side, or null once it is deleted. */
  parties: (doc: Doc) => [side: ActorOf<Doc>, uid: string | null][];
  steps: readonly Step<Doc>[];
}

/** The side on which someone acts. Staff who are a party are only that, so they never decide their own case. */
export function sideOf<Doc extends Tracked>(
  table: StateTable<Doc>,
  doc: Doc,
  viewer: { uid: string; role: string },
): ActorOf<Doc> | null {
  const party = table.parties(doc).find(([, uid]) => uid === viewer.uid);
  return party?.[0] ?? (viewer.role === 'staff' ? 'staff' : null);
}

export function isOverdue(doc: Tracked, now: number): boolean {
  return doc.dueAt !== null && doc.dueAt <= now;
}

/** What a side may do now. The server enforces it, and the app draws its buttons from it. */
export function openSteps<Doc extends Tracked>(
  table: StateTable<Doc>,
  doc: Doc,
  side: ActorOf<Doc> | null,
  now: number,
): Step<Doc>[] {
  if (side === null || (side !== 'system' && isOverdue(doc, now))) return [];
  return table.steps.filter(
    step =>
      step.from.includes(doc.status) && step.who.includes(side) && (step.when?.(doc, now) ?? true),
  );
}

export function timedStep<Doc extends Tracked>(
  table: StateTable<Doc>,
  doc: Doc,
): Step<Doc> | undefined {
  return table.steps.find(step => step.deadline && step.from.includes(doc.status));
}

export function withDeadline<Doc extends Tracked>(table: StateTable<Doc>, doc: Doc): Doc {
  return { ...doc, dueAt: timedStep(table, doc)?.deadline?.(doc) ?? null };
}

/** A new document, with the first line of its timeline and its first deadline. */
export function opened<Doc extends Tracked>(
  table: StateTable<Doc>,
  first: { action: ActionOf<Doc>; by: ActorOf<Doc>; at: number },
  fields: Omit<Doc, 'version' | 'enteredAt' | 'dueAt' | 'timeline'>,
): Doc {
  const timeline: TimelineEntry[] = [{ ...first, version: 1, reason: null, photoUrls: [] }];
  return withDeadline(table, {
    ...fields,
    version: 1,
    enteredAt: first.at,
    dueAt: null,
    timeline,
  } as Doc);
}

export const MAX_EVIDENCE_PHOTOS = 6;

export const groundsSchema = z.object({
  reason: textField(1, 1000),
  photoUrls: z.array(mediaUrlSchema).max(MAX_EVIDENCE_PHOTOS),
});

/** The input of every call that takes a step. */
export const stepRequestSchema = groundsSchema
  .partial()
  .extend({ id: idSchema, action: z.string().max(40), seen: z.int() });
export type StepRequest = z.infer<typeof stepRequestSchema>;
