import type { Page } from '@playwright/test';
import type { Language } from '../../../domain/core/language';
import { en } from '../../../src/locales/en';
import { zh } from '../../../src/locales/zh';
import type { Routes } from '../../../src/types/routes';
import { loadPage, settled } from '../browser';
import { accountsVisits } from './accounts';
import { catalogueVisits } from './catalogue';
import { communityVisits } from './community';
import { staffVisits } from './staff';
import { ridesVisits } from './rides';
import { marketVisits } from './market';
import { chatVisits } from './chat';
import { paymentsVisits } from './payments';
import { queueVisits } from './queue';
import type { Visit, Visits } from './visit';
import { articlesVisits } from './articles';
import { licenceVisits } from './licence';
import { shopVisits } from './shop';
import { merchantsVisits } from './merchants';

export const AREA_VISITS = {
  catalogue: catalogueVisits,
  accounts: accountsVisits,
  community: communityVisits,
  staff: staffVisits,
  articles: articlesVisits,
  licence: licenceVisits,
  rides: ridesVisits,
  market: marketVisits,
  shop: shopVisits,
  merchants: merchantsVisits,
  chat: chatVisits,
  payments: paymentsVisits,
  queue: queueVisits,
};

/** Its type fails when a route has no visit. */
const visits: Visits<Routes> = {
  ...catalogueVisits,
  ...accountsVisits,
  ...communityVisits,
  ...staffVisits,
  ...articlesVisits,
  ...licenceVisits,
  ...ridesVisits,
  ...marketVisits,
  ...shopVisits,
  ...merchantsVisits,
  ...chatVisits,
  ...paymentsVisits,
  ...queueVisits,
};

export const VISITS = Object.entries<Visit>(visits);

export async function makeVisit(page: Page, visit: Visit, language: Language): Promise<void> {
  await loadPage(page, visit.path);
  await visit.steps?.(page, language === 'zh' ? zh : en);
  await settled(page);
}
