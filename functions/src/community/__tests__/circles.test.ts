import { range, shuffle } from 'es-toolkit';
import {
  closeGroup,
  MAX_JOINED,
  openModelCircle,
  saveGroup,
} from '../../../../domain/community/circle';
import { saveEntry } from '../../../../domain/staff/editing';
import { communityMakers } from '../../../../test/support/community';
import { outcome, useTestServer } from '../../../../test/support/server';
import { communityArea } from '../area';

const kit = useTestServer();
const { server, call, read } = kit;
const { riders, newPost, put, where, noticesOf } = communityMakers(kit);
const fire = (collection, change) =>
  communityArea.triggers
    .find(trigger => trigger.collection === collection)
    .run(server, { params: {}, ...change });
const GROUP = { id: 'club', name: '京西慢骑', city: '110100', about: 'Slow' };

test.each([
  ['likes', 'posts', 'likeCount'],
  ['comments', 'posts', 'commentCount'],
  ['memberships', 'circles', 'memberCount'],
  ['posts', 'circles', 'postCount'],
])(
  '%s are counted right when triggers run twice, at once and out of order',
  async (collection, parent, field) => {
    const { id: postId, circleId } = await newPost({ uid: 'author' });
    const runs = [];
    const changes = [];
    for (const index of range(6)) {
      const [id, doc] = [`d${index}`, { postId, circleId, userId: `u${index}` }];
      await put(`${collection}/${id}`, doc);
      changes.push({ id, after: doc });
      runs.push(fire(collection, changes.at(-1)));
      if (index % 3 === 2) {
        await server.db.doc(`${collection}/${id}`).delete();
        changes.push({ id, before: doc });
      }
    }
    await Promise.all([
      ...runs,
      ...shuffle([...changes, ...changes]).map(change => fire(collection, change)),
    ]);
    const counts = await read(`${parent}/${parent === 'posts' ? postId : circleId}`);
    expect(counts[field]).toBe(collection === 'posts' ? 5 : 4);
  },
);

test('a deleted post takes its likes and comments, and a late count does not bring it back', async () => {
  const post = await newPost({ uid: 'author' });
  const under = { postId: post.id, userId: 'fan' };
  await Promise.all([put('likes/a', under), put('comments/a', under)]);
  await server.db.doc(`posts/${post.id}`).delete();
  await fire('posts', { id: post.id, before: post });
  await fire('likes', { id: 'a', after: under });
  expect(await Promise.all(['likes/a', 'comments/a', `posts/${post.id}`].map(read))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('an author hears once of a comment, but not of their own or a blocked rider’s', async () => {
  const post = await newPost({ uid: 'author' });
  await put('blocks/author', { userIds: ['pest'] });
  for (const userId of ['fan', 'fan', 'author', 'pest'])
    await fire('comments', { id: userId, after: { postId: post.id, userId } });
  expect(await noticesOf({ uid: 'author' })).toEqual(['postCommented']);
});

test('a group starts once with its founder in it, and only they change or close it', async () => {
  const [founder, other] = await riders(2);
  await Promise.all([1, 2].map(() => call(founder, saveGroup, GROUP)));
  expect(await where('memberships', 'circleId', 'club')).toMatchObject([{ userId: founder.uid }]);
  expect(await read('circles/club')).toMatchObject({
    memberCount: 1,
    searchKeys: expect.arrayContaining(['慢', 'jingxi', 'beijing']),
  });
  expect(await outcome(call(other, saveGroup, GROUP))).toBe('notAllowed');
  expect(await outcome(call(other, closeGroup, { id: 'club' }))).toBe('notAllowed');
  await call(founder, closeGroup, { id: 'club' });
  expect(await outcome(call(founder, saveGroup, GROUP))).toBe('circleClosed');
});

test('a rider in the most circles cannot start another', async () => {
  const [founder] = await riders(1);
  await Promise.all(
    range(MAX_JOINED).map(index => put(`memberships/${index}`, { userId: founder.uid })),
  );
  expect(await outcome(call(founder, saveGroup, GROUP))).toBe('tooManyCircles');
});

test('a model has one circle, whoever opens it', async () => {
  const { id: modelId, name } = await kit.newModel();
  await put('brands/cfmoto', { name: '春风', nameEn: 'CFMOTO', country: 'CN', logoUrl: null });
  const opened = await Promise.all(
    (await riders(3)).map(rider => call(rider, openModelCircle, { modelId })),
  );
  const circles = await where('circles', 'modelId', modelId);
  expect(circles).toMatchObject([{ kind: 'model', name: `春风 ${name}` }]);
  expect(opened).toEqual(Array(3).fill({ circleId: circles[0].id }));
  const twin = { kind: 'circle', id: 'twin', editId: 'e1', basedOn: null, content: circles[0] };
  expect(await outcome(call(await kit.newRider({ role: 'staff' }), saveEntry, twin))).toBe(
    'modelHasCircle',
  );
});
