import { leaveRide } from '../../domain/community/groupRide';
import { HOUR } from '../../domain/core/time';
import { unique } from '../support/makers';
import { chooseDay, community, planRide, reminders } from './support/community';
import { backEnd, expect, test } from './support/journey';
import { say } from './support/market';

test.describe('@community', () => {
  test('@check-08 a ride with 3 of 3 shows a disabled Full, and a leaver reopens it', async ({
    phone,
  }) => {
    const [fourth, ...party] = await community.riders(4);
    const { id, day } = await community.newRide(party);
    await phone.signIn(fourth, `/group-rides/${id}`);
    await phone.sees('3 of 3');
    await expect(phone.button('Full')).toBeDisabled();
    await expect(phone.button('Join')).toHaveCount(0);

    await backEnd.call(party[2], leaveRide, { id });
    await phone.tap('Join');
    await phone.sees('Going');
    await reminders(phone).toEqual([Date.parse(`${day}T08:00+08:00`)]);
    await phone.tap('Leave');
    await phone.choose('Leave');
    await phone.sees('2 of 3');
    await reminders(phone).toEqual([]);
  });

  test('a ride is organised and found by date, and a new time and a cancellation reach a member', async ({
    phone,
    newPhone,
  }) => {
    test.slow();
    const [organiser, member] = await community.riders(2);
    const title = unique('Ride ');
    await phone.signIn(organiser, '/rides');
    await phone.tap('Group rides');
    await phone.tap('Organise a ride');
    await phone.tap('Publish');
    await expect(phone.text('This is needed.')).toHaveCount(5);
    await phone.tap(/^Route:/);
    await phone.choose(/^Miaofeng Mountain/, 'radio');
    await planRide(phone, title);
    await phone.tap('Publish');
    await phone.sees('1 of 3');
    const start = (await community.where('rideEvents', 'title', title))[0].startAt.toMillis();

    const other = await newPhone();
    await other.signIn(member, '/group-rides');
    await other.tap('Beijing');
    await other.choose('All cities');
    await other.sees('红井路看日出');
    await other.tap('Any day');
    await chooseDay(other, 1);
    await other.sees(title);
    await other.seesNo('红井路看日出');
    await other.tap(new RegExp(title));
    await other.sees('Miaofeng Mountain');
    await other.tap('Join');
    await reminders(other).toEqual([start - HOUR]);
    await expect(other.button(/^(Edit ride|Cancel the ride)$/)).toHaveCount(0);

    await phone.tap('Edit ride');
    await phone.tap(/^Time:/);
    await phone.choose('11:00', 'radio');
    await phone.tap('Save');
    await reminders(other).toEqual([start + HOUR]);

    await phone.tap('Cancel the ride');
    await phone.fill({ Reason: 'Snow on the pass' });
    await phone.choose('Cancel the ride');
    await other.sees('Snow on the pass');
    await reminders(other).toEqual([]);
    await other.open('/me');
    await other.tap(/^Notifications/);
    await other.sees('A ride has a new time or place');
    await other.tap(/A ride is cancelled/);
    await other.sees(/^Cancelled$/);
  });

  test('the group chat carries messages, and closes to a rider who is removed', async ({
    phone,
    newPhone,
  }) => {
    test.slow();
    const [organiser, member] = await community.riders(2);
    const { id, title } = await community.newRide([organiser, member]);
    await phone.signIn(organiser, `/group-rides/${id}`);
    await phone.tap('Group chat');
    await say(phone, 'Fill up first');
    await expect
      .poll(() => community.where('threads', 'lastUserId', organiser.uid))
      .toHaveLength(1);

    const other = await newPhone();
    await other.signIn(member, '/messages');
    await other.tap(new RegExp(title));
    await other.sees(organiser.displayName);
    await say(other, 'Will do');
    await phone.sees('Will do');

    await phone.tap('Back');
    await phone.tap(`Remove ${member.displayName}`);
    await phone.choose('Remove');
    await other.sees('The chat is for this ride’s riders');
    await other.seesNo('Fill up first');
    await other.open(`/messages/ride-${id}`);
    await other.sees('not allowed');
  });
});
