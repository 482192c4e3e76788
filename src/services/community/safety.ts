import { arrayRemove, arrayUnion, serverTimestamp } from 'firebase/firestore';
import { blocksSchema } from '../../../domain/community/blocks';
import {
  reportCaseSchema,
  reportPath,
  reportSchema,
  type Complaint,
  type ReportCase,
  type Target,
} from '../../../domain/community/report';
import { Refusal } from '../../../domain/core/errors';
import { readIfPresent, type Selection } from '../firebase/read';
import { changeFields } from '../firebase/write';

export const OPEN_CASES: Selection<ReportCase> = {
  from: 'reportCases',
  schema: reportCaseSchema,
  where: [['status', '==', 'open']],
  orderBy: [['enteredAt', 'asc']],
};

/** A second report of something that still waits for staff changes nothing. */
export async function sendReport(
  target: Target,
  complaint: Complaint,
  by: { reporterId: string; verified: boolean },
): Promise<void> {
  const path = reportPath(target, by.reporterId);
  const earlier = await readIfPresent(path, reportSchema);
  if (earlier?.status === 'open') return;
  if (earlier && target.targetType === 'post') throw new Refusal('reportDecided');
  await changeFields(path, {
    ...target,
    ...complaint,
    ...by,
    status: 'open',
    createdAt: serverTimestamp(),
  });
}

export async function readBlockedIds(uid: string): Promise<string[]> {
  return (await readIfPresent(`blocks/${uid}`, blocksSchema))?.userIds ?? [];
}

export function setBlocked(uid: string, other: string, blocked: boolean): Promise<void> {
  return changeFields(`blocks/${uid}`, {
    userIds: blocked ? arrayUnion(other) : arrayRemove(other),
  });
}
