import { backEnd, expect, test } from './support/journey';

test('@market @shop with no payment provider, both checkouts say so and hold nothing', async ({
  phone,
  page,
}) => {
  await page.addInitScript(() => localStorage.setItem('dev/noPayments', 'true'));
  const expectClosed = async () => {
    await phone.sees('Online payment is not open');
    await expect(page.getByRole('button', { name: /Place|Pay/, disabled: false })).toHaveCount(0);
  };

  await phone.signIn(await backEnd.newRider(), '/listings/demo-450sr/buy');
  await expectClosed();
  await phone.open('/gear/demo-apex');
  await phone.find('radio', 'M').click();
  await phone.tap('Buy now');
  await expectClosed();
});
