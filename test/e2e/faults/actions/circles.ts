import { saveGroup } from '../../../../domain/community/circle';
import { unique } from '../../../support/makers';
import { cardWith, community } from '../../support/community';
import { backEnd, expect } from '../../support/journey';
import { countDeletion, countDocuments, countFieldUpdate } from '../../support/serverState';
import type { WriteAction } from '../writeAction';

export const circlesActions: WriteAction[] = [
  {
    name: 'join a circle',
    endpoint: 'memberships',
    syncsWithServer: 'immediately',
    isToggle: true,
    async createScenario(phone) {
      const [user, circle] = await Promise.all([backEnd.newRider(), community.newCircle()]);
      return {
        user,
        path: `/circles/${circle.id}`,
        submitButton: phone.button('Join'),
        undoButton: phone.button('Leave'),
        expectSuccess: () => expect(phone.button('Leave')).toBeVisible(),
        countWrites: () => countDocuments('memberships', { userId: user.uid }),
      };
    },
  },
  {
    name: 'open the circle of a model',
    endpoint: 'community.openModelCircle',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [user, model] = await Promise.all([backEnd.newRider(), backEnd.newModel()]);
      return {
        user,
        path: `/models/${model.id}`,
        submitButton: phone.button('Open this model’s circle'),
        expectSuccess: () => phone.sees('0 members'),
        countWrites: () => countDocuments('circles', { modelId: model.id }),
      };
    },
  },
  {
    name: 'start a group',
    endpoint: 'community.saveGroup',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/groups/edit',
        fieldValues: { Name: unique('Club '), About: 'Typed once.' },
        submitButton: phone.button('Start the group'),
        expectSuccess: () => phone.sees('1 member'),
        countWrites: () => countDocuments('circles', { founderId: user.uid }),
      };
    },
  },
  {
    name: 'close a group',
    endpoint: 'community.closeGroup',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const id = unique('group-');
      await backEnd.call(user, saveGroup, { id, name: 'Club', city: '540100', about: 'Sundays' });
      return {
        user,
        path: `/groups/edit?circleId=${id}`,
        openConfirmation: () => phone.tap('Close the group'),
        submitButton: phone.getSheetButton('Close the group'),
        expectSuccess: () => phone.sees('The group is closed'),
        countWrites: () => countFieldUpdate(`circles/${id}`, 'archived', true),
      };
    },
  },
  {
    name: 'publish a post',
    endpoint: 'posts',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const [user, circle] = await Promise.all([backEnd.newRider(), community.newCircle()]);
      return {
        user,
        path: `/circles/${circle.id}/write`,
        selectOptions: () => phone.uploadPhotos(1),
        fieldValues: { 'Your post': 'Typed once.' },
        submitButton: phone.button('Publish'),
        expectSuccess: () => phone.sees('Your post is up'),
        countWrites: () => countDocuments('posts', { userId: user.uid }),
      };
    },
  },
  {
    name: 'delete a post',
    endpoint: 'posts',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const post = await community.newPost(user);
      return {
        user,
        path: `/circles/${post.circleId}`,
        openConfirmation: () => phone.tap('Delete post'),
        submitButton: phone.getSheetButton('Delete'),
        expectSuccess: () => phone.sees('No posts yet'),
        countWrites: () => countDeletion(`posts/${post.id}`),
      };
    },
  },
  {
    name: 'like a post',
    endpoint: 'likes',
    syncsWithServer: 'immediately',
    isToggle: true,
    async createScenario(phone) {
      const [user, author] = await community.riders(2);
      const post = await community.newPost(author);
      return {
        user,
        path: `/posts/${post.id}`,
        submitButton: phone.button('Like, 0 likes'),
        undoButton: phone.button('Unlike, 1 like'),
        expectSuccess: () => expect(phone.button('Unlike, 1 like')).toBeVisible(),
        countWrites: () => countDocuments('likes', { userId: user.uid }),
      };
    },
  },
  {
    name: 'add a comment',
    endpoint: 'comments',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const post = await community.newPost(user);
      return {
        user,
        path: `/posts/${post.id}`,
        fieldValues: { 'Add a comment': 'Agreed' },
        submitButton: phone.button('Send'),
        async expectSuccess() {
          await expect(phone.field('Add a comment')).toHaveValue('');
          await expect(cardWith(phone, 'Agreed')).toHaveCount(1);
        },
        countWrites: () => countDocuments('comments', { postId: post.id }),
      };
    },
  },
  {
    name: 'delete a comment',
    endpoint: 'comments',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const post = await community.newPost(user);
      const commentPath = `comments/${unique()}`;
      await community.put(commentPath, { postId: post.id, userId: user.uid, text: 'Agreed' });
      return {
        user,
        path: `/posts/${post.id}`,
        openConfirmation: () => phone.tap('Delete comment'),
        submitButton: phone.getSheetButton('Delete'),
        expectSuccess: () => phone.sees('No comments yet'),
        countWrites: () => countDeletion(commentPath),
      };
    },
  },
];
