import { community } from '../../support/community';
import { backEnd, expect } from '../../support/journey';
import { countDeletion, countDocuments, readField } from '../../support/serverState';
import type { WriteAction } from '../writeAction';

export const catalogueActions: WriteAction[] = [
  {
    name: 'add a favourite',
    endpoint: 'favourites',
    syncsWithServer: 'immediately',
    isToggle: true,
    async createScenario(phone) {
      const [user, model] = await Promise.all([backEnd.newRider(), backEnd.newModel()]);
      const undoButton = phone.button('Remove from favourites');
      return {
        user,
        path: `/models/${model.id}`,
        submitButton: phone.button('Add to favourites'),
        undoButton,
        expectSuccess: () => expect(undoButton).toBeVisible(),
        countWrites: async () => (await readField(`favourites/${user.uid}`, 'model'))?.length ?? 0,
      };
    },
  },
  {
    name: 'publish a review',
    endpoint: 'reviews',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const [user, model] = await Promise.all([backEnd.newRider(), backEnd.newModel()]);
      return {
        user,
        path: `/models/${model.id}/my-review`,
        selectOptions: () => phone.find('radio', '4 stars').click(),
        fieldValues: { 'Your review': 'Typed once.' },
        submitButton: phone.button('Publish'),
        expectSuccess: () => phone.sees('Your review is published'),
        countWrites: () => countDocuments('reviews', { userId: user.uid, rating: 4 }),
      };
    },
  },
  {
    name: 'delete a review',
    endpoint: 'reviews',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [user, model] = await Promise.all([backEnd.newRider(), backEnd.newModel()]);
      const reviewPath = `reviews/${model.id}_${user.uid}`;
      await community.put(reviewPath, {
        modelId: model.id,
        userId: user.uid,
        rating: 4,
        text: 'To be deleted.',
        photoUrls: [],
        updatedAt: Date.now(),
      });
      return {
        user,
        path: `/models/${model.id}/reviews`,
        openConfirmation: () => phone.tap('Delete'),
        submitButton: phone.getSheetButton('Delete'),
        expectSuccess: () => phone.sees('Be the first to review it'),
        countWrites: () => countDeletion(reviewPath),
      };
    },
  },
  {
    name: 'report a price',
    endpoint: 'catalogue.reportPrice',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const [user, model] = await Promise.all([backEnd.newRider(), backEnd.newModel()]);
      return {
        user,
        path: `/models/${model.id}/my-price`,
        fieldValues: { 'Bare price': '1万9', 'On-road price': '2.1万' },
        submitButton: phone.button('Submit'),
        expectSuccess: () => phone.sees(/^Thank/),
        countWrites: () => countDocuments('priceReports', { userId: user.uid }),
      };
    },
  },
];
