import { setListed } from '../../domain/rides/leaderboard';
import { unique } from '../support/makers';
import { cardWith, community, planRide } from './support/community';
import { backEnd, expect, test } from './support/journey';

const { db } = backEnd.server;

test.describe('@community', () => {
  test('a post with photos is seen, liked and commented on by another rider, and then deleted', async ({
    phone,
    newPhone,
  }) => {
    test.slow();
    const [[author, reader], circle] = await Promise.all([
      community.riders(2),
      community.newCircle(),
    ]);
    const text = '<b>Sunrise</b> **run** {{count}} $t(common.save)';
    await phone.signIn(author, `/circles/${circle.id}`);
    await phone.sees('No posts yet');
    await phone.tap('Write a post');
    await phone.addPhotos(2);
    await phone.fill({ 'Your post': text });
    await phone.sees('2/9');
    await phone.restart();
    await expect(phone.field('Your post')).toHaveValue(text);
    await phone.tap('Publish');
    await phone.sees('Your post is up');

    const other = await newPhone();
    await other.signIn(reader, '/search');
    await other.find('textbox').fill(circle.name);
    await other.find('checkbox', 'Join').click();
    await other.tap(new RegExp(circle.name));
    await other.sees('1 member · 1 post');
    await other.open('/circles?tab=joined');
    await expect(cardWith(other, text).locator('img')).toHaveCount(2);
    await other.tap('Like, 0 likes');
    await other.tap('0 comments');
    await other.fill({ 'Add a comment': 'Lovely light' });
    await other.tap('Send');
    await expect(cardWith(other, 'Lovely light')).toBeVisible();
    await other.tap('Back');
    await expect(other.button('1 comment')).toBeVisible();
    await expect(other.button('Unlike, 1 like')).toBeVisible();
    await expect
      .poll(() => community.where('posts', 'userId', author.uid))
      .toMatchObject([{ likeCount: 1, commentCount: 1 }]);

    await phone.open('/me');
    await phone.tap(/^Notifications/);
    await phone.tap(/New comment on your post/);
    await phone.sees('Lovely light');
    await expect(phone.button('Like, 1 like')).toBeVisible();

    await other.tap('1 comment');
    await other.tap('Delete comment');
    await other.choose('Delete');
    await other.sees('No comments yet');
    await phone.tap('Delete post');
    await phone.choose('Delete');
    await expect.poll(() => community.where('likes', 'userId', reader.uid)).toEqual([]);
    await other.restart();
    await other.sees('This is no longer here');
  });

  test('a feed goes on past its first page', async ({ phone, page }) => {
    const [[author], circle] = await Promise.all([community.riders(1), community.newCircle()]);
    const oldest = await community.newPost(author, circle.id);
    await Promise.all(Array.from({ length: 22 }, () => community.newPost(author, circle.id)));
    await phone.open(`/circles/${circle.id}`);
    await phone.find('article').first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      expect(await phone.text(oldest.text).count()).toBe(1);
    }).toPass();
  });

  test('a model’s page opens its circle, and then links to it', async ({ phone }) => {
    const model = await backEnd.newModel();
    await phone.signIn(await backEnd.newRider(), `/models/${model.id}`);
    await phone.tap('Open this model’s circle');
    await phone.sees('0 members · 0 posts');
    await phone.tap('Back');
    await phone.tap(new RegExp(`${model.name} 0 members`));
    await expect(phone.button('See model')).toBeVisible();
  });

  test('a rider starts a group with a ride, and another finds it by city and name, joins and leaves', async ({
    phone,
    newPhone,
  }) => {
    test.slow();
    const [founder, joiner] = await community.riders(2);
    const name = unique('Club ');
    await phone.signIn(founder, '/circles?tab=groups');
    await phone.tap('Start a group');
    await phone.fill({ Name: name, About: 'Slow and steady' });
    await phone.tap(/^City:/);
    await phone.choose('Hangzhou');
    await phone.tap('Start the group');
    await phone.find('tab', 'Rides').click();
    await phone.tap('Organise a ride');
    await planRide(phone, 'Club run');
    await phone.tap('Publish');
    await phone.sees('1 of 3');

    const other = await newPhone();
    await other.signIn(joiner, '/circles?tab=groups');
    await other.tap('Beijing');
    await other.choose('Hangzhou');
    await other.sees(name);
    await other.fill({ 'Group name or city': 'chengdu' });
    await other.sees('川西摩旅队');
    await other.fill({ 'Group name or city': name });
    await other.tap(new RegExp(name));
    await other.tap('Join to post and ride');
    await other.sees('2 members');
    await other.find('tab', 'Rides').click();
    await other.sees('Club run');
    await other.find('tab', 'Members').click();
    for (const text of [founder.displayName, 'Founder', joiner.displayName]) await other.sees(text);
    await other.tap('Leave');
    await other.seesNo(joiner.displayName);

    await phone.tap('Back');
    await phone.tap('Edit group');
    await phone.tap('Close the group');
    await phone.choose('Close the group');
    await other.sees('This circle is closed');
  });

  test('a name leads to a page with bikes, posts and, unless they left the boards, distance', async ({
    phone,
  }) => {
    const rider = await backEnd.newRider();
    const post = await community.newPost(rider);
    await community.put(`bikes/${post.id}`, {
      userId: rider.uid,
      modelId: 'honda-cm300',
      nickname: 'Mule',
      year: null,
      km: null,
    });
    await community.put(`rideTotals/all_${rider.uid}`, {
      userId: rider.uid,
      period: 'all',
      km: 1,
      rides: 1,
      listed: false,
    });
    await backEnd.call(rider, setListed, { listed: true });
    await phone.open(`/posts/${post.id}`);
    await phone.find('link', new RegExp(rider.displayName)).click();
    for (const text of ['Mule', /^1 km$/, post.text]) await phone.sees(text);
    await backEnd.call(rider, setListed, { listed: false });
    await phone.restart();
    await phone.sees('Mule');
    await phone.seesNo(/^1 km$/);
    expect((await db.doc(`users/${rider.uid}`).get()).get('totalKm')).toBeNull();
  });

  test('staff add, rename and archive a circle', async ({ phone }) => {
    const name = unique('Hills ');
    await phone.signIn(await backEnd.newRider({ role: 'staff' }), '/staff/entries/circle/edit');
    await phone.fill({ Name: name, About: '山里见' });
    await phone.tap('Save');
    await phone.sees('Saved');
    const [{ id }] = await community.where('circles', 'name', name);
    await phone.open(`/staff/entries/circle/edit?id=${id}`);
    await phone.fill({ Name: `${name} north` });
    await phone.tap('Save');
    await phone.sees('Saved');
    await phone.open('/search');
    await phone.find('textbox').fill(name);
    await phone.sees(`${name} north`);
    await phone.open(`/staff/entries/circle/edit?id=${id}`);
    await phone.tap('Archive');
    await phone.choose('Archive');
    await phone.sees('Saved');
    await phone.open(`/circles/${id}`);
    await phone.sees('This circle is closed');
    await expect(phone.button('Write a post')).toHaveCount(0);
  });
});
