import { isEqual } from 'es-toolkit';
import { Refusal } from '../../../domain/core/errors';
import { opened } from '../../../domain/core/stateTable';
import { contactPath, DEALING_SIDES, isOver } from '../../../domain/merchants/dealing';
import {
  askForPrice,
  ENQUIRY_TABLE,
  enquirySchema,
  giveQuote,
  stepEnquiry,
  type Enquiry,
} from '../../../domain/merchants/enquiry';
import { datedQuoteSchema } from '../../../domain/merchants/quote';
import { readNamedModel } from '../catalogue/namedModel';
import { openThread } from '../chat/threads';
import { accept, handle } from '../core/calls';
import { fingerprint } from '../core/limits';
import { changeTracked, stepWithin, takeStep, type Process } from '../core/steps';
import { dealingBetween, describeDealing, merchantFor, sendWithin, wasSent } from './dealings';

export const enquiryProcess: Process<Enquiry> = {
  collection: 'enquiries',
  schema: enquirySchema,
  table: ENQUIRY_TABLE,
  describe: enquiry => describeDealing('enquiries', enquiry),
  tells: {
    quote: ['enquiryQuoted', 'rider'],
    requote: ['enquiryQuoted', 'rider'],
    decline: ['enquiryDeclined', 'rider'],
    finish: ['enquiryClosed', 'rider'],
    close: ['enquiryClosed', 'merchant'],
    lapse: ['enquiryClosed', ...DEALING_SIDES],
    expire: ['enquiryClosed', ...DEALING_SIDES],
    callOff: ['enquiryClosed', ...DEALING_SIDES],
  },
  audits: {
    quote: 'merchants.audit.quoted',
    requote: 'merchants.audit.quoted',
    decline: 'merchants.audit.enquiryDeclined',
    finish: 'merchants.audit.enquiryFinished',
  },
  effects({ server, transaction }, enquiry) {
    if (isOver(enquiry)) transaction.delete(server.db.doc(contactPath('enquiries', enquiry.id)));
    return {};
  },
};

export const enquiryHandlers = [
  handle(
    askForPrice,
    async (server, { groupId, modelId, merchantIds, note, ...contact }, { uid }) => {
      const sent = (): Promise<boolean> => wasSent(server, `enquiries/${groupId}-0`, uid);
      if (await sent()) return;
      const [{ title, brandId, photoUrls }, dealers] = await Promise.all([
        readNamedModel(server, modelId),
        Promise.all(merchantIds.map(id => merchantFor(server, id, uid))),
      ]);
      const unfit = dealers.find(dealer => !dealer.brandIds.includes(brandId));
      if (unfit) throw new Refusal('brandNotCarried', { dealer: unfit.name });

      const at = server.now();
      const batch = server.db.batch();
      await Promise.all(
        dealers.map((dealer, index) => {
          const id = `${groupId}-${index}`;
          const threadId = fingerprint(server, 'enquiry', id, modelId, dealer.id, uid);
          const dealing = opened(
            ENQUIRY_TABLE,
            { action: 'ask', by: 'rider', at },
            {
              ...dealingBetween(uid, dealer, at),
              id,
              status: 'open',
              title,
              note,
              groupId,
              modelId,
              threadId,
              quote: null,
            },
          );
          sendWithin(batch, server, {
            collection: 'enquiries',
            dealing,
            contact,
            key: 'enquiryReceived',
          });
          return openThread(server, {
            id: threadId,
            memberIds: [uid, dealer.ownerUserId],
            title: { zh: `${title.zh} · ${dealer.name}`, en: `${title.en} · ${dealer.name}` },
            photoUrl: photoUrls[0] ?? null,
            link: `/enquiries/${id}?tab=chat`,
            embedded: true,
          });
        }),
      );
      await batch.commit().catch(async (error: unknown) => {
        if (!(await sent())) throw error;
      });
    },
  ),

  handle(giveQuote, (server, { id, ...typed }, { uid }) =>
    changeTracked(server, enquiryProcess, id, async (within, enquiry) => {
      if (enquiry.merchantUserId !== uid) throw new Refusal('notAllowed');
      if (isEqual(enquiry.quote, typed)) return;
      await stepWithin(within, enquiryProcess, enquiry, {
        action: enquiry.quote ? 'requote' : 'quote',
        by: 'merchant',
        actorId: uid,
        fields: { quote: accept(datedQuoteSchema(server.now()), typed) },
      });
    }),
  ),

  handle(stepEnquiry, (server, request, caller) =>
    takeStep(server, enquiryProcess, request, caller),
  ),
];
