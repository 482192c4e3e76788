import { DEMO_PASSWORD } from '../../dev/logins';
import { unique } from '../support/makers';
import { cardWith, community, planRide } from './support/community';
import { expect, test } from './support/journey';

const UNREACHED = 'Hairpin cannot be reached';

async function loseAnswerTo(phone, request, button) {
  await phone.loseNextAnswer(request);
  await phone.tap(button);
  await phone.sees(UNREACHED);
}

test.describe('@community @faults', () => {
  test('a like shows at once, and rolls back if it is refused or the phone is offline', async ({
    phone,
    page,
  }) => {
    const [author, fan] = await community.riders(2);
    const post = await community.newPost(author);
    await phone.signIn(fan, `/circles/${post.circleId}`);
    await phone.sees(post.text);
    await phone.goOffline();
    await phone.tap('Like, 0 likes');
    await phone.sees(UNREACHED);
    await expect(phone.button('Like, 0 likes')).toBeVisible();
    await phone.goOnline();
    await phone.restart();

    // The write is held on its way, and then spoilt so that the rules refuse it.
    const held = new Promise(resolve => page.route(/:commit/, resolve, { times: 1 }));
    phone.expectRefusals();
    await phone.tap('Like, 0 likes');
    const write = await held;
    await expect(phone.button('Unlike, 1 like')).toBeVisible();
    await write.continue({
      postData: write.request().postData().replace(`"${post.id}"`, '"gone"'),
    });
    await phone.sees('not allowed');
    await expect(phone.button('Like, 0 likes')).toBeVisible();
    expect(await community.where('likes', 'userId', fan.uid)).toEqual([]);
  });

  test('a like that had to wait for a sign-in arrives once', async ({ phone }) => {
    const [author, fan] = await community.riders(2);
    await phone.open(`/circles/${(await community.newPost(author)).circleId}`);
    await phone.tap('Like, 0 likes');
    await phone.find('tab', 'Password').click();
    await phone.fill({ 'E-mail': fan.email, Password: DEMO_PASSWORD });
    await phone.tap('Sign in');
    await expect(phone.button('Unlike, 1 like')).toBeVisible();
    await expect.poll(() => community.where('likes', 'userId', fan.uid)).toHaveLength(1);
  });

  test('lost answers and double taps make one post, with its last wording, one comment and one report', async ({
    phone,
  }) => {
    const [rider, other] = await community.riders(2);
    const { id, circleId } = await community.newPost(other);
    await phone.signIn(rider, `/circles/${circleId}/write`);
    await phone.fill({ 'Your post': 'Once' });
    await loseAnswerTo(phone, 'likeCount', 'Publish');
    await phone.restart();
    await phone.fill({ 'Your post': 'Once only' });
    await phone.button('Publish').dblclick();
    await phone.sees('Your post is up');
    expect(await community.where('posts', 'userId', rider.uid)).toMatchObject([
      { text: 'Once only' },
    ]);

    await phone.open(`/posts/${id}`);
    await phone.fill({ 'Add a comment': 'Agreed' });
    await loseAnswerTo(phone, 'Agreed', 'Send');
    await phone.button('Send').dblclick();
    await expect(phone.field('Add a comment')).toHaveValue('');
    await expect(cardWith(phone, 'Agreed')).toHaveCount(1);
    expect(await community.where('comments', 'postId', id)).toHaveLength(1);

    await phone.tap('Report or block');
    await phone.tap('Report this post');
    await phone.find('radio', 'Spam').click();
    await loseAnswerTo(phone, 'reporterId', 'Send report');
    await phone.choose('Send report');
    await expect.poll(() => community.caseOf(id)).toMatchObject({ reportCount: 1 });
  });

  test('lost answers make one group, one ride and one seat', async ({ phone }) => {
    const [rider, other] = await community.riders(2);
    await phone.signIn(rider, '/groups/edit');
    await phone.fill({ Name: unique('Club '), About: 'Once' });
    await loseAnswerTo(phone, 'community.saveGroup', 'Start the group');
    await phone.restart();
    await phone.button('Start the group').dblclick();
    await phone.sees('1 member');
    expect(await community.where('circles', 'founderId', rider.uid)).toHaveLength(1);

    await phone.open('/organise');
    await planRide(phone, unique('Ride '));
    await loseAnswerTo(phone, 'community.saveRide', 'Publish');
    await phone.restart();
    await phone.button('Publish').dblclick();
    await phone.sees('1 of 3');
    expect(await community.where('rideEvents', 'organiserId', rider.uid)).toHaveLength(1);

    await phone.open(`/group-rides/${(await community.newRide([other])).id}`);
    await loseAnswerTo(phone, 'community.joinRide', 'Join');
    await phone.sees('2 of 3');
    await phone.sees('Going');
  });
});
