import {
  CASE_TABLE,
  decideCase,
  reportCaseSchema,
  type ReportCase,
} from '../../../domain/community/report';
import { handle } from '../core/calls';
import { takeStep, type Process } from '../core/steps';
import { parseDoc, parseIfPresent } from '../core/store';
import { notifyWithin } from '../inbox/notify';
import { applyStanding } from '../staff/standing';
import { postNotice, reportsOf } from './reports';
import { REPORTABLES, riderLink, targetRef } from './targets';

const caseProcess: Process<ReportCase> = {
  collection: 'reportCases',
  schema: reportCaseSchema,
  table: CASE_TABLE,
  describe: ({ targetType, authorId }) => ({
    title: REPORTABLES[targetType].title,
    link: riderLink(authorId),
  }),
  tells: { remove: ['contentRemoved', 'author'], suspend: ['contentRemoved', 'author'] },
  audits: {
    dismiss: 'safety.audit.dismissed',
    remove: 'safety.audit.removed',
    suspend: 'safety.audit.removed',
  },
  async effects(within, decided, { reason }) {
    const { server, transaction } = within;
    const kind = REPORTABLES[decided.targetType];
    const content = await transaction.get(targetRef(server, decided));
    const reports = await transaction.get(
      reportsOf(server, decided).where('status', '==', 'open').select(),
    );
    reports.forEach(report => transaction.update(report.ref, { status: decided.status }));

    const doc = parseIfPresent(content, kind.schema);
    if (doc && decided.status === 'actioned') {
      if (kind.remove) await kind.remove(within, doc, reason ?? '');
      else transaction.delete(content.ref);
    } else if (content.get('hidden') === true) {
      transaction.update(content.ref, { hidden: false, hiddenFor: [] });
      notifyWithin(transaction, server, postNotice('postRestored', decided));
    }
    return { text: '', photoUrls: [], notes: [], hidden: false };
  },
};

export const decideCaseHandler = handle(decideCase, async (server, request, staff) => {
  const { id, action, reason, seen } = request;
  const found = parseDoc(await server.db.doc(`reportCases/${id}`).get(), reportCaseSchema);
  if (reason && found.status === 'open' && found.version === seen) {
    const kind = REPORTABLES[found.targetType];
    const doc = parseIfPresent(await targetRef(server, found).get(), kind.schema);
    if (doc) kind.checkRemovable?.(doc);
    // The suspension goes first: if the call breaks off after it, the case is still in the queue.
    if (action === 'suspend')
      await applyStanding(server, staff.uid, { uid: found.authorId, change: 'suspend', reason });
  }
  await takeStep(server, caseProcess, request, staff);
});
