import { serverTimestamp } from 'firebase/firestore';
import {
  circleSchema,
  closeGroup,
  MAX_JOINED,
  membershipPath,
  membershipSchema,
  openModelCircle,
  saveGroup,
  type Circle,
  type CircleKind,
  type GroupContent,
  type Membership,
} from '../../../domain/community/circle';
import { call } from '../firebase/call';
import { requiredDocFeed, type Feed } from '../firebase/listen';
import {
  readByIds,
  readDoc,
  readList,
  readPage,
  type Cursor,
  type Page,
  type Selection,
} from '../firebase/read';
import { readMatches } from '../firebase/search';
import { removeDoc, saveDoc } from '../firebase/write';

export interface CircleFilter {
  kinds: readonly CircleKind[];
  city?: string;
}

const CIRCLES = { from: 'circles', schema: circleSchema };

function largestFirst({ kinds, city }: Partial<CircleFilter>): Selection<Circle> {
  const where: Selection<Circle>['where'] = [['archived', '==', false]];
  if (kinds) where.push(['kind', 'in', kinds]);
  if (city) where.push(['city', '==', city]);
  return { ...CIRCLES, where, orderBy: [['memberCount', 'desc']] };
}

export function readCircles(filter: CircleFilter, after: Cursor | null): Promise<Page<Circle>> {
  return readPage(largestFirst(filter), after);
}

export function searchCircles(keys: string[], kinds?: CircleFilter['kinds']): Promise<Circle[]> {
  return readMatches(largestFirst({ kinds }), keys);
}

export async function readCirclesById(ids: readonly string[]): Promise<Circle[]> {
  const found = await readByIds(CIRCLES, ids);
  return ids.flatMap(id => found.get(id) ?? []);
}

export function readCircle(id: string): Promise<Circle> {
  return readDoc(`circles/${id}`, circleSchema);
}

export function circleFeed(id: string): Feed<Circle> {
  return requiredDocFeed(`circles/${id}`, circleSchema);
}

export async function readModelCircle(modelId: string): Promise<Circle | null> {
  const [circle] = await readList({ ...CIRCLES, where: [['modelId', '==', modelId]], limit: 1 });
  return circle ?? null;
}

export async function startModelCircle(modelId: string): Promise<string> {
  return (await call(openModelCircle, { modelId })).circleId;
}

function membershipsBy(field: 'circleId' | 'userId', id: string): Selection<Membership> {
  return {
    from: 'memberships',
    schema: membershipSchema,
    where: [[field, '==', id]],
    orderBy: [['createdAt', 'desc']],
  };
}

export function readMembers(circleId: string, after: Cursor | null): Promise<Page<Membership>> {
  return readPage(membershipsBy('circleId', circleId), after);
}

export async function readJoinedIds(uid: string): Promise<string[]> {
  const memberships = await readList({ ...membershipsBy('userId', uid), limit: MAX_JOINED });
  return memberships.map(({ circleId }) => circleId);
}

export function setMembership(circleId: string, userId: string, wanted: boolean): Promise<void> {
  const path = membershipPath(circleId, userId);
  return wanted
    ? saveDoc(path, {}, { circleId, userId, createdAt: serverTimestamp() })
    : removeDoc(path);
}

export async function sendGroup(id: string, content: GroupContent): Promise<string> {
  await call(saveGroup, { id, ...content });
  return id;
}

export function sendGroupClosure(id: string): Promise<void> {
  return call(closeGroup, { id });
}
