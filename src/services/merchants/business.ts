import type { z } from 'zod';
import {
  applicationSchema,
  applyAsMerchant,
  type Application,
} from '../../../domain/merchants/application';
import { giveQuote } from '../../../domain/merchants/enquiry';
import { saveMerchantPage } from '../../../domain/merchants/merchant';
import { removeOffer, saveOffer } from '../../../domain/merchants/offer';
import { call } from '../firebase/call';
import { docFeed, type Feed } from '../firebase/listen';
import type { Selection } from '../firebase/read';

export const APPLICATIONS_TO_REVIEW: Selection<Application> = {
  from: 'merchantApplications',
  schema: applicationSchema,
  where: [['status', '==', 'pending']],
  orderBy: [['enteredAt', 'asc']],
};

export function applicationFeed(uid: string): Feed<Application | null> {
  return docFeed(`merchantApplications/${uid}`, applicationSchema);
}

export function sendApplication(input: z.input<typeof applyAsMerchant.input>): Promise<void> {
  return call(applyAsMerchant, input);
}

export function sendPage(input: z.input<typeof saveMerchantPage.input>): Promise<void> {
  return call(saveMerchantPage, input);
}

export function sendOffer(input: z.input<typeof saveOffer.input>): Promise<void> {
  return call(saveOffer, input);
}

export function dropOffer(input: z.input<typeof removeOffer.input>): Promise<void> {
  return call(removeOffer, input);
}

export function sendQuote(input: z.input<typeof giveQuote.input>): Promise<void> {
  return call(giveQuote, input);
}
