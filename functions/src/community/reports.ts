import { uniq } from 'es-toolkit';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { openingOf, postLink } from '../../../domain/community/post';
import {
  CASE_TABLE,
  reportCaseSchema,
  reportSchema,
  REPORTS_TO_HIDE,
  type ReportCase,
  type Target,
} from '../../../domain/community/report';
import { opened } from '../../../domain/core/stateTable';
import { fingerprint } from '../core/limits';
import type { Server } from '../core/server';
import { storedTracked } from '../core/steps';
import { amend, parseDoc, parseIfPresent } from '../core/store';
import { notifyWithin, type NewNotice } from '../inbox/notify';
import { copyOfTarget, targetRef } from './targets';

/** How many reports a case quotes. */
const QUOTED = 10;

export function reportsOf({ db }: Server, { targetType, targetId, threadId }: Target): Query {
  return db
    .collection('reports')
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId)
    .where('threadId', '==', threadId);
}

export function postNotice(key: 'postHidden' | 'postRestored', about: ReportCase): NewNotice {
  return {
    userId: about.authorId,
    key,
    link: postLink(about.targetId),
    values: { title: openingOf(about.text) },
    about: `${about.id}/${about.version}`,
  };
}

const countOf = async (query: Query): Promise<number> => (await query.count().get()).data().count;

/**
 * Brings a thing's case up to date with its open reports, and hides a post that has enough. A
 * decision changes the case, so a run that counted before it has to count again.
 */
export async function gatherCase(server: Server, target: Target): Promise<void> {
  const id = fingerprint(server, target.targetType, target.threadId, target.targetId);
  const open = reportsOf(server, target).where('status', '==', 'open');

  await amend(server.db.doc(`reportCases/${id}`), async (current, batch) => {
    const earlier = parseIfPresent(current, reportCaseSchema);
    const waiting = earlier?.status === 'open' ? earlier : null;
    const [content, quoted, reportCount, verifiedCount] = await Promise.all([
      targetRef(server, target).get(),
      open.limit(QUOTED).get(),
      countOf(open),
      countOf(open.where('verified', '==', true)),
    ]);
    const copy = copyOfTarget(target, content) ?? waiting;
    if (!copy) await Promise.all(quoted.docs.map(({ ref }) => ref.delete()));
    if (!copy || (!waiting && quoted.empty)) return null;

    const reports = quoted.docs.map(report => parseDoc(report, reportSchema));
    const hides =
      target.targetType === 'post' &&
      content.get('hidden') === false &&
      verifiedCount >= REPORTS_TO_HIDE;
    const facts = {
      ...copy,
      ...target,
      id,
      status: 'open' as const,
      reportCount,
      reasons: uniq(reports.map(report => report.reason)),
      notes: uniq(reports.map(report => report.note).filter(Boolean)),
      hidden: hides || content.get('hidden') === true,
    };
    const next: ReportCase = waiting
      ? { ...waiting, ...facts }
      : {
          ...opened(CASE_TABLE, { action: 'report', by: 'system', at: server.now() }, facts),
          // A decision that is sent again must not settle a later round of reports.
          version: (earlier?.version ?? 0) + 1,
        };
    if (hides) {
      batch.update(content.ref, { hidden: true, hiddenFor: facts.reasons });
      notifyWithin(batch, server, postNotice('postHidden', next));
    }
    return { ...storedTracked(next), derivations: FieldValue.increment(1) };
  });
}
