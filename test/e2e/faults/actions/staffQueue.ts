import { expect } from '../../support/journey';
import type { Phone } from '../../support/Phone';

/** Every queue tab has demo items, so a visible card shows that the list has loaded. */
export async function expectRemovedFromQueue(phone: Phone, cardText: string) {
  await expect(phone.find('article').first()).toBeVisible();
  await phone.seesNo(cardText);
}
