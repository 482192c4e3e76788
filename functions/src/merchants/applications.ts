import { isEqual } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { accountSchema } from '../../../domain/accounts/account';
import { Refusal } from '../../../domain/core/errors';
import { opened, type StepRequest } from '../../../domain/core/stateTable';
import {
  APPLICATION_TABLE,
  applicationSchema,
  applyAsMerchant,
  decideApplication,
  type Application,
} from '../../../domain/merchants/application';
import { merchantLink, pageFields, type Merchant } from '../../../domain/merchants/merchant';
import { setRole } from '../accounts/users';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { changeTracked, stepWithin, storedTracked, takeStep, type Process } from '../core/steps';
import { createOnce, parseDoc } from '../core/store';
import { claimUploads } from '../media/uploads';
import { merchantRef, vouchForPage } from './pages';

export function applicationRef({ db }: Server, uid: string): DocumentReference {
  return db.doc(`merchantApplications/${uid}`);
}

/** The merchant that an approval makes. */
export function approvedMerchant({
  id,
  kind,
  name,
  page,
}: Pick<Application, 'id' | 'kind' | 'name' | 'page'>): Omit<Merchant, 'id'> {
  return {
    ...pageFields(kind, page),
    kind,
    name,
    ownerUserId: id,
    verified: true,
    fromPrice: null,
    taken: [],
  };
}

const applicationProcess: Process<Application> = {
  collection: 'merchantApplications',
  schema: applicationSchema,
  table: APPLICATION_TABLE,
  describe: ({ name, status, merchantId }) => ({
    title: name,
    link: status === 'approved' ? merchantLink(merchantId) : '/business/apply',
  }),
  tells: { approve: ['merchantApproved', 'applicant'], reject: ['merchantRejected', 'applicant'] },
  audits: { approve: 'merchants.audit.approved', reject: 'merchants.audit.rejected' },
};

/** The step, the merchant and the role commit together. */
function approve(server: Server, { id, seen }: StepRequest, actorId: string): Promise<void> {
  return setRole(server, id, 'merchant', async transaction => {
    const application = parseDoc(
      await transaction.get(applicationRef(server, id)),
      applicationSchema,
    );
    const account = parseDoc(await transaction.get(server.db.doc(`accounts/${id}`)), accountSchema);
    if (application.version !== seen) throw new Refusal('movedOn');
    if (account.role !== 'rider' || account.status !== 'active')
      throw new Refusal('applicantIneligible');
    await stepWithin({ server, transaction }, applicationProcess, application, {
      action: 'approve',
      by: 'staff',
      actorId,
    });
    transaction.create(merchantRef(server, application.merchantId), approvedMerchant(application));
  });
}

export const applicationHandlers = [
  handle(
    applyAsMerchant,
    async (server, { kind, name, credentialUrls, ...page }, { uid, role }) => {
      if (role === 'staff') throw new Refusal('staffCannotApply');
      await Promise.all([
        vouchForPage(server, uid, page),
        claimUploads(server, credentialUrls, { ownerId: uid, visibility: 'private' }),
      ]);
      const fields = { kind, name, credentialUrls, page };
      const move = { action: 'submit', by: 'applicant' } as const;
      const first = opened(
        APPLICATION_TABLE,
        { ...move, at: server.now() },
        {
          ...fields,
          id: uid,
          status: 'pending',
          merchantId: server.db.collection('merchants').doc().id,
        },
      );
      if (await createOnce(applicationRef(server, uid), storedTracked(first))) return;
      await changeTracked(server, applicationProcess, uid, async (within, application) => {
        if (!isEqual(application, { ...application, ...fields }))
          await stepWithin(within, applicationProcess, application, { ...move, fields });
      });
    },
  ),

  handle(decideApplication, (server, request, staff) =>
    request.action === 'approve'
      ? approve(server, request, staff.uid)
      : takeStep(server, applicationProcess, request, staff),
  ),
];
