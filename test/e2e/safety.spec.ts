import { seedConversation } from '../../dev/seed/chat/conversation';
import { unique } from '../support/makers';
import { cardWith, community, report } from './support/community';
import { backEnd, expect, test } from './support/journey';
import { market, queueCard, say } from './support/market';

/** A rider with one of everything that can be reported, and another who meets it. */
async function pestAndRider() {
  const [listing, rider] = await Promise.all([market.newListing(), backEnd.newRider()]);
  const {
    seller: pest,
    content: { modelId },
  } = listing;
  const post = await community.newPost(pest);
  const own = await community.newPost(rider, post.circleId);
  const words = { userId: pest.uid, text: unique('Buy now ') };
  const threadId = unique('thread-');
  await Promise.all([
    community.put(`comments/${own.id}`, { ...words, postId: own.id }),
    community.put(`reviews/${modelId}_${pest.uid}`, {
      ...words,
      modelId,
      rating: 1,
      photoUrls: [],
      updatedAt: 1,
    }),
    seedConversation(
      backEnd.server,
      {
        id: threadId,
        memberIds: [pest.uid, rider.uid],
        title: { zh: '车', en: 'Bike' },
        link: '/',
      },
      { lines: [[pest.uid, words.text]], endedAt: Date.now() },
    ),
  ]);
  const paths = {
    comment: `/posts/${own.id}`,
    review: `/models/${modelId}/reviews`,
    message: `/messages/${threadId}`,
    listing: `/listings/${listing.id}`,
    rider: `/riders/${pest.uid}`,
  };
  return { pest, rider, post, listing, paths, text: words.text };
}

test.describe('@community', () => {
  test('five reports hide a post, its author sees why, and after a dismissal they cannot again', async ({
    phone,
    newPhone,
  }) => {
    test.slow();
    const [author, ...reporters] = await community.riders(6);
    const post = await community.newPost(author);
    const feed = `/circles/${post.circleId}`;
    for (const [earlier, reporter] of reporters.entries()) {
      await phone.signIn(reporter, feed);
      await report(phone, 'post', cardWith(phone, post.text));
      await expect
        .poll(() => community.caseOf(post.id))
        .toMatchObject({ reportCount: earlier + 1, hidden: earlier === 4 });
    }
    await phone.restart();
    await phone.sees('No posts yet');

    const other = await newPhone();
    await other.signIn(author, '/me');
    await other.tap('My page');
    await other.sees('Several riders reported this post (Spam)');

    await other.signIn(await backEnd.newRider({ role: 'staff' }), '/staff?tab=reports');
    await other.find('button', 'Dismiss', await queueCard(other, post.text)).click();
    await other.seesNo(post.text);

    await phone.restart();
    await phone.tap('Report or block');
    await phone.tap('Report this post');
    await phone.find('radio', 'Abuse').click();
    await phone.tap('Send report');
    await phone.sees('You reported this post before, and staff have decided');
  });

  test('one sheet reports every other kind, and staff remove and suspend with a reason that the rider sees', async ({
    phone,
  }) => {
    test.slow();
    const { pest, rider, listing, paths, text } = await pestAndRider();
    await phone.signIn(rider);
    for (const [kind, path] of Object.entries(paths)) {
      await phone.open(path);
      await report(phone, kind);
    }
    await expect
      .poll(async () =>
        (await community.where('reportCases', 'authorId', pest.uid))
          .map(found => found.targetType)
          .sort(),
      )
      .toEqual(Object.keys(paths).sort());

    await phone.signIn(listing.staff, '/staff?tab=reports');
    await phone
      .find('button', 'Remove and suspend', await queueCard(phone, new RegExp(`^Comment.*${text}`)))
      .click();
    await phone.fill({ Reason: 'Adverts everywhere' });
    await phone.choose('Remove and suspend');
    expect(await community.where('comments', 'userId', pest.uid)).toEqual([]);
    await phone.signIn(pest, '/me');
    await phone.sees('Adverts everywhere');
  });

  test('blocking hides a rider’s content and stops their messages until it is undone', async ({
    phone,
    newPhone,
  }) => {
    test.slow();
    const { pest, rider, post, listing, paths, text } = await pestAndRider();
    await phone.signIn(rider, `/circles/${post.circleId}`);
    await phone.tap('Report or block');
    await phone.tap('Block this rider');
    await phone.choose('Block');
    await phone.seesNo(post.text);
    await expect
      .poll(async () => (await backEnd.server.db.doc(`blocks/${rider.uid}`).get()).exists)
      .toBe(true);
    for (const [path, instead] of [
      [paths.comment, 'No comments yet'],
      [paths.review, 'No reviews yet'],
      [`/models/${listing.content.modelId}/used`, /^No(ne)? /],
      [paths.message, 'You have blocked this rider'],
    ]) {
      await phone.open(path);
      await phone.sees(instead);
      await phone.seesNo(text);
    }

    const other = await newPhone();
    await other.signIn(pest, paths.message);
    await say(other, 'Hello again');
    await other.sees('Not sent');

    await phone.open('/settings');
    await phone.tap('Blocked riders');
    await phone.tap('Unblock');
    await phone.sees('You have blocked nobody');
    await expect
      .poll(async () => (await backEnd.server.db.doc(`blocks/${rider.uid}`).get()).get('userIds'))
      .toEqual([]);
    await other.tap('Retry');
    await phone.open(paths.message);
    await phone.sees('Hello again');
  });
});
