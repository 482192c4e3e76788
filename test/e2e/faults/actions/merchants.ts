import { unique } from '../../../support/makers';
import { backEnd } from '../../support/journey';
import { queueCard } from '../../support/market';
import { made as merchants, TYPED_CONTACT, TYPED_QUOTE } from '../../support/merchants';
import {
  countAuditEntries,
  countDocuments,
  createTransitionCounter,
  moveToQueueFront,
  readField,
} from '../../support/serverState';
import type { WriteAction } from '../writeAction';
import { expectRemovedFromQueue } from './staffQueue';

async function createEnquiry() {
  const rider = await backEnd.newRider();
  const dealer = await merchants.newMerchant('dealer', { brandIds: ['honda'] });
  const [id] = await merchants.ask(rider, 'honda-cm300', [dealer]);
  return { id, rider, dealer };
}

export const merchantsActions: WriteAction[] = [
  {
    name: 'apply as a merchant',
    endpoint: 'merchants.apply',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/business/apply',
        async selectOptions() {
          await phone.uploadPhotos(1);
          await phone.find('application').click();
        },
        fieldValues: {
          'Business name': unique('Dealer '),
          'Business phone': '400 000 0000',
          'Street address': '1 Sample Road',
        },
        submitButton: phone.button('Submit for review'),
        expectSuccess: () => phone.sees('Under review'),
        countWrites: async () =>
          (await readField(`merchantApplications/${user.uid}`, 'version')) ?? 0,
      };
    },
  },
  {
    name: 'reject a merchant',
    endpoint: 'merchants.decide',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider({ role: 'staff' });
      const { owner, name } = await merchants.apply('repair');
      await moveToQueueFront(`merchantApplications/${owner.uid}`);
      return {
        user,
        path: '/staff?tab=merchants',
        openForm: async () => phone.find('button', 'Reject', await queueCard(phone, name)).click(),
        fieldValues: { Reason: 'The licence has expired.' },
        submitButton: phone.getSheetButton('Reject'),
        expectSuccess: () => expectRemovedFromQueue(phone, name),
        countWrites: () => countAuditEntries(user),
      };
    },
  },
  {
    name: 'edit a merchant page',
    endpoint: 'merchants.savePage',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const { owner } = await merchants.newMerchant('repair');
      return {
        user: owner,
        path: '/business/page',
        fieldValues: { 'Street address': '2 Sample Road' },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countAuditEntries(owner),
      };
    },
  },
  {
    name: 'add an offer',
    endpoint: 'merchants.saveOffer',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const { owner } = await merchants.newMerchant('repair');
      return {
        user: owner,
        path: '/business/offers/edit',
        fieldValues: { Name: 'Tyres', Price: '90' },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countAuditEntries(owner),
      };
    },
  },
  {
    name: 'remove an offer',
    endpoint: 'merchants.removeOffer',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const shop = await merchants.newMerchant('repair');
      const offer = await merchants.newOffer(shop);
      return {
        user: shop.owner,
        path: `/business/offers/edit?offerId=${offer.id}`,
        openConfirmation: () => phone.tap('Remove'),
        submitButton: phone.getSheetButton('Remove'),
        expectSuccess: () => phone.sees(/^Removed$/),
        expectSyncedState: () => phone.sees('This is no longer here'),
        countWrites: () =>
          countDocuments('auditLog', {
            actorId: shop.owner.uid,
            action: 'merchants.audit.offerRemoved',
          }),
      };
    },
  },
  {
    name: 'send an enquiry',
    endpoint: 'merchants.ask',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const dealer = await merchants.newMerchant('dealer', { brandIds: ['honda'] });
      return {
        user,
        path: `/ask-price?modelId=honda-cm300&merchantId=${dealer.id}`,
        fieldValues: TYPED_CONTACT,
        submitButton: phone.button('Send enquiry'),
        expectSuccess: () => phone.sees('Compare quotes'),
        countWrites: () => countDocuments('enquiries', { userId: user.uid }),
      };
    },
  },
  {
    name: 'send a quote',
    endpoint: 'merchants.quote',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const { id, dealer } = await createEnquiry();
      return {
        user: dealer.owner,
        path: `/enquiries/${id}/quote`,
        fieldValues: TYPED_QUOTE,
        submitButton: phone.button(/^Send quote/),
        expectSuccess: () => phone.sees('Quote sent'),
        countWrites: await createTransitionCounter(`enquiries/${id}`),
      };
    },
  },
  {
    name: 'close an enquiry',
    endpoint: 'merchants.stepEnquiry',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, rider } = await createEnquiry();
      return {
        user: rider,
        path: `/enquiries/${id}`,
        openConfirmation: () => phone.tap('Close enquiry'),
        submitButton: phone.getSheetButton('Close enquiry'),
        expectSuccess: () => phone.sees('The enquiry is over'),
        countWrites: await createTransitionCounter(`enquiries/${id}`),
      };
    },
  },
  {
    name: 'book a service',
    endpoint: 'merchants.book',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const offer = await merchants.newOffer(await merchants.newMerchant('repair'));
      return {
        user,
        path: `/book/${offer.id}`,
        selectOptions: () => phone.find('radio', '11:00').click(),
        fieldValues: TYPED_CONTACT,
        submitButton: phone.button('Send request'),
        expectSuccess: () => phone.sees('Waiting for the business'),
        countWrites: () => countDocuments('bookings', { userId: user.uid }),
      };
    },
  },
  {
    name: 'request a tow',
    endpoint: 'merchants.tow',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const shop = await merchants.newMerchant('repair', { offersTowing: true });
      return {
        user,
        path: `/merchants/${shop.id}/tow`,
        selectOptions: () => phone.find('application').click(),
        fieldValues: { ...TYPED_CONTACT, 'What happened': 'Flat tyre' },
        submitButton: phone.button('Send request'),
        expectSuccess: () => phone.sees('Waiting for the business'),
        countWrites: () => countDocuments('bookings', { userId: user.uid }),
      };
    },
  },
  {
    name: 'accept a booking',
    endpoint: 'merchants.stepBooking',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const shop = await merchants.newMerchant('repair');
      const id = await merchants.book(await backEnd.newRider(), await merchants.newOffer(shop));
      return {
        user: shop.owner,
        path: `/bookings/${id}`,
        submitButton: phone.button('Accept'),
        expectSuccess: () => phone.sees('Expect the rider'),
        countWrites: await createTransitionCounter(`bookings/${id}`),
      };
    },
  },
];
