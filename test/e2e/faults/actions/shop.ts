import { shopMakers } from '../../../support/shop';
import { backEnd, expect } from '../../support/journey';
import { queueCard } from '../../support/market';
import { chooseCity } from '../../support/merchants';
import { pickSize } from '../../support/shop';
import {
  countDeletion,
  countDocuments,
  createTransitionCounter,
  moveToQueueFront,
} from '../../support/serverState';
import type { WriteAction } from '../writeAction';
import { expectRemovedFromQueue } from './staffQueue';

const shop = shopMakers(backEnd);

async function createPaidOrder() {
  const [product, buyer] = await Promise.all([shop.newProduct(), shop.newBuyer()]);
  const id = await shop.place(buyer, [product.line()]);
  await shop.pay(buyer, id);
  return { id, product, buyer };
}

export const shopActions: WriteAction[] = [
  {
    name: 'add an address',
    endpoint: 'addresses',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/me/addresses/edit',
        selectOptions: () => chooseCity(phone, /^City:/, 'Xining'),
        fieldValues: {
          Recipient: 'Lin',
          'Mobile number': '138 0013 8000',
          'Street address': '18 Example Road',
        },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countDocuments('addresses', { userId: user.uid }),
      };
    },
  },
  {
    name: 'delete an address',
    endpoint: 'addresses',
    syncsWithServer: 'afterReload',
    async createScenario(phone) {
      const user = await shop.newBuyer();
      return {
        user,
        path: `/me/addresses/edit?addressId=${user.addressId}`,
        openConfirmation: () => phone.tap('Delete this address'),
        submitButton: phone.getSheetButton('Delete'),
        expectSuccess: () => phone.sees('Address deleted'),
        expectSyncedState: () => phone.sees('This is no longer here'),
        countWrites: () => countDeletion(`addresses/${user.addressId}`),
      };
    },
  },
  {
    name: 'place a gear order',
    endpoint: 'shop.placeOrder',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [product, user] = await Promise.all([shop.newProduct(), shop.newBuyer()]);
      return {
        user,
        path: `/gear/${product.id}`,
        async selectOptions() {
          await pickSize(phone, 'M', 'Buy now');
          await phone.sees('18 Example Road');
        },
        submitButton: phone.button('Place order'),
        expectSuccess: () => expect(phone.button('Pay ¥1,000')).toBeVisible(),
        countWrites: () => countDocuments('gearOrders', { userId: user.uid }),
      };
    },
  },
  {
    name: 'cancel a paid gear order',
    endpoint: 'shop.stepOrder',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, buyer } = await createPaidOrder();
      return {
        user: buyer,
        path: `/orders/${id}`,
        openConfirmation: () => phone.tap('Cancel and refund'),
        submitButton: phone.getSheetButton('Cancel and refund'),
        expectSuccess: () => phone.sees('Cancelled and refunded'),
        async countWrites() {
          const { refunded, taken } = await shop.moneyOf(id);
          return refunded / taken;
        },
      };
    },
  },
  {
    name: 'ship a gear order',
    endpoint: 'shop.ship',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, product } = await createPaidOrder();
      await moveToQueueFront(`gearOrders/${id}`);
      return {
        user: product.staff,
        path: '/staff?tab=shipping',
        openForm: async () =>
          phone.find('button', 'Ship', await queueCard(phone, product.name)).click(),
        fieldValues: { Carrier: 'Farhill Post', 'Tracking number': 'FP20481166' },
        submitButton: phone.getSheetButton('Ship'),
        async expectSuccess() {
          await expect(phone.find('article').first()).toBeVisible();
          await expect(phone.find('dialog')).toHaveCount(0);
          const card = phone.find('article').filter({ hasText: product.name });
          await expect(phone.find('button', 'Ship', card)).toHaveCount(0);
        },
        countWrites: await createTransitionCounter(`gearOrders/${id}`),
      };
    },
  },
  {
    name: 'request a return',
    endpoint: 'shop.askReturn',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, buyer } = await shop.newDelivery(2);
      return {
        user: buyer,
        path: `/orders/${id}`,
        openForm: () => phone.tap('Return items'),
        selectOptions: () => phone.tap('One fewer'),
        submitButton: phone.getSheetButton('Request return'),
        expectSuccess: () => phone.sees('Returning 1'),
        countWrites: await createTransitionCounter(`gearOrders/${id}`),
      };
    },
  },
  {
    name: 'file a counterfeit claim',
    endpoint: 'shop.fileClaim',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const { id, buyer } = await shop.newDelivery();
      return {
        user: buyer,
        path: `/orders/${id}/claim/0`,
        selectOptions: () => phone.uploadPhotos(1),
        fieldValues: { 'Why it looks counterfeit': 'No label' },
        submitButton: phone.button('Submit claim'),
        expectSuccess: () => phone.sees('Staff are checking'),
        countWrites: () => countDocuments('gearClaims', { orderId: id }),
      };
    },
  },
  {
    name: 'confirm a counterfeit claim',
    endpoint: 'shop.stepClaim',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { id, buyer, staff, product } = await shop.newDelivery();
      const claimPath = `gearClaims/${await shop.claim(buyer, id)}`;
      await moveToQueueFront(claimPath);
      return {
        user: staff,
        path: '/staff?tab=claims',
        openConfirmation: async () =>
          phone.find('button', 'Confirm counterfeit', await queueCard(phone, product.name)).click(),
        submitButton: phone.getSheetButton('Confirm counterfeit'),
        expectSuccess: () => expectRemovedFromQueue(phone, product.name),
        countWrites: await createTransitionCounter(claimPath),
      };
    },
  },
];
