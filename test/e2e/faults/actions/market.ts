import { saveSearch } from '../../../../domain/market/browsing';
import { backEnd, expect } from '../../support/journey';
import { describeBike, market, queueCard } from '../../support/market';
import { chooseCity } from '../../support/merchants';
import {
  countDocuments,
  countFieldUpdate,
  createTransitionCounter,
  moveToQueueFront,
} from '../../support/serverState';
import type { WriteAction } from '../writeAction';
import { expectRemovedFromQueue } from './staffQueue';

export const marketActions: WriteAction[] = [
  {
    name: 'save a payout account',
    endpoint: 'payments.savePayoutAccount',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/me/payout',
        openForm: () => phone.fill({ 'Card number': '6200 0000 0000 0005' }),
        fieldValues: { 'Account holder': 'Card Holder' },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countFieldUpdate(`payoutAccounts/${user.uid}`, 'holder', 'Card Holder'),
      };
    },
  },
  {
    name: 'submit a listing',
    endpoint: 'market.saveListing',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const { seller } = await market.newSeller();
      return {
        user: seller,
        path: '/sell',
        selectOptions: () => describeBike(phone, { description: 'Garaged.' }),
        fieldValues: { 'Known faults': 'Typed once.' },
        submitButton: phone.button('Submit for review'),
        expectSuccess: () => phone.sees('Under review'),
        countWrites: () => countDocuments('listings', { sellerId: seller.uid, version: 1 }),
      };
    },
  },
  {
    name: 'reject a listing',
    endpoint: 'market.stepListing',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, staff, title } = await market.submit();
      await moveToQueueFront(`listings/${id}`);
      return {
        user: staff,
        path: '/staff',
        openForm: async () => phone.find('button', 'Reject', await queueCard(phone, title)).click(),
        fieldValues: { Reason: 'The odometer is unreadable.' },
        submitButton: phone.getSheetButton('Reject'),
        expectSuccess: () => expectRemovedFromQueue(phone, title),
        countWrites: await createTransitionCounter(`listings/${id}`),
      };
    },
  },
  {
    name: 'cut the price of a listing',
    endpoint: 'market.cutPrice',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const { id, seller } = await market.newListing();
      return {
        user: seller,
        path: `/listings/${id}`,
        openForm: () => phone.tap('Cut price'),
        fieldValues: { 'New price': '1万4' },
        submitButton: phone.getSheetButton('Cut price'),
        async expectSuccess() {
          await expect(phone.find('dialog')).toHaveCount(0);
          await phone.sees('¥1,000 off');
        },
        countWrites: await createTransitionCounter(`listings/${id}`),
      };
    },
  },
  {
    name: 'withdraw a listing',
    endpoint: 'market.stepListing',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, seller } = await market.newListing();
      return {
        user: seller,
        path: `/listings/${id}`,
        openConfirmation: () => phone.tap('Withdraw'),
        submitButton: phone.getSheetButton('Withdraw'),
        expectSuccess: () => phone.sees(/^Withdrawn$/),
        countWrites: await createTransitionCounter(`listings/${id}`),
      };
    },
  },
  {
    name: 'save a search',
    endpoint: 'market.saveSearch',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/market',
        openForm: () => chooseCity(phone, /^(All cities|Yinchuan)$/, 'Yinchuan'),
        submitButton: phone.button('Save search'),
        expectSuccess: () => phone.sees('You will hear of new matches'),
        countWrites: () => countDocuments('savedSearches', { userId: user.uid }),
      };
    },
  },
  {
    name: 'remove a saved search',
    endpoint: 'savedSearches',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      await backEnd.call(user, saveSearch, { city: '640100' });
      return {
        user,
        path: '/me/searches',
        openConfirmation: () => phone.tap('Remove'),
        submitButton: phone.getSheetButton('Remove'),
        expectSuccess: () => phone.sees('No saved searches'),
        countWrites: async () => 1 - (await countDocuments('savedSearches', { userId: user.uid })),
      };
    },
  },
  {
    name: 'place an escrow order',
    endpoint: 'market.startOrder',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const [user, listing] = await Promise.all([backEnd.newRider(), market.newListing()]);
      return {
        user,
        path: `/listings/${listing.id}/buy`,
        submitButton: phone.button('Place order'),
        expectSuccess: () => phone.sees('Awaiting payment'),
        countWrites: () => countDocuments('escrowOrders', { buyerId: user.uid }),
      };
    },
  },
  {
    name: 'start a payment',
    endpoint: 'payments.start',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const [user, listing] = await Promise.all([backEnd.newRider(), market.newListing()]);
      const orderId = await market.hold(user, listing);
      return {
        user,
        path: `/trades/${orderId}`,
        submitButton: phone.button('Pay ¥15,000'),
        expectSuccess: () => expect(phone.getSheetButton('Succeed')).toBeVisible(),
        countWrites: () => countDocuments('charges', { orderId }),
      };
    },
  },
  {
    name: 'confirm receipt of a bike',
    endpoint: 'market.stepOrder',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, buyer, seller, listing } = await market.newPaidOrder();
      await market.stepOrder(seller, id, 'handOver');
      return {
        user: buyer,
        path: `/trades/${id}`,
        openConfirmation: () => phone.tap('Confirm receipt'),
        submitButton: phone.getSheetButton('Confirm receipt'),
        expectSuccess: () => phone.sees(/^Completed$/),
        countWrites: async () => (await market.moneyOf(id)).paidOut / listing.content.price,
      };
    },
  },
  {
    name: 'open a dispute',
    endpoint: 'market.stepOrder',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, buyer, seller } = await market.newPaidOrder();
      await market.stepOrder(seller, id, 'handOver');
      return {
        user: buyer,
        path: `/trades/${id}`,
        openForm: () => phone.tap('Open a dispute'),
        selectOptions: () => phone.uploadPhotos(1),
        fieldValues: { 'What happened': 'The fork leaks.' },
        submitButton: phone.getSheetButton('Open a dispute'),
        expectSuccess: () => phone.sees('all deadlines are frozen'),
        countWrites: await createTransitionCounter(`escrowOrders/${id}`),
      };
    },
  },
];
