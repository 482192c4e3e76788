import { DAY } from '../../domain/core/time';
import { shopMakers } from '../support/shop';
import { backEnd, expect, test } from './support/journey';
import { queueCard } from './support/market';
import { pickSize } from './support/shop';

const shop = shopMakers(backEnd);

async function decide(phone, tab, name, button) {
  await phone.open(`/staff?tab=${tab}`);
  await phone.find('button', button, await queueCard(phone, name)).click();
}

test.describe('@shop', () => {
  test('gear is bought, shipped, delivered and partly returned', async ({ phone, newPhone }) => {
    const [product, buyer, staffs] = await Promise.all([
      shop.newProduct(),
      backEnd.newRider(),
      newPhone(),
    ]);
    await staffs.signIn(product.staff);
    await phone.signIn(buyer, `/gear/${product.id}`);
    await pickSize(phone, 'L', 'Add to cart');
    await phone.tap('Cart');
    await phone.tap('One more');
    await phone.tap('Check out');
    await phone.tap(/^Add an address/);
    await phone.fill({
      Recipient: '林小山',
      'Mobile number': '138 0013 8000',
      'Street address': '朝阳区示例路 18 号',
    });
    await phone.tap(/^City:/);
    await phone.find('dialog').getByText('Beijing', { exact: true }).first().click();
    await phone.tap('Save');
    await phone.tap('Place order');
    await phone.tap('Pay ¥2,000');
    await phone.choose('Succeed');
    await phone.sees('We are packing your order');
    expect(await shop.stockOf(product)).toEqual({ M: 5, L: 3 });

    await decide(staffs, 'shipping', product.name, 'Ship');
    await staffs.fill({ Carrier: 'Farhill Post', 'Tracking number': 'fp 2048 1166' });
    await staffs.choose('Ship');
    await phone.sees('FP20481166');
    await expect(phone.button('Cancel and refund')).toHaveCount(0);
    await phone.tap('Confirm delivery');
    await phone.choose('Confirm delivery');
    await phone.sees('7 days left');

    await phone.tap('Return items');
    await phone.tap('One fewer');
    await phone.choose('Request return');
    await phone.tap('Add return tracking');
    await phone.fill({ 'Carrier and tracking number': 'Farhill Post FP777777' });
    await phone.choose('Add return tracking');
    await decide(staffs, 'returns', product.name, 'Receive and refund');
    await staffs.choose('Receive and refund');
    await phone.sees('1 returned');

    const [{ id }] = await shop.ordersOf(buyer);
    await expect.poll(() => shop.moneyOf(id)).toEqual({ taken: 2000, refunded: 1000, paidOut: 0 });
    expect(await shop.stockOf(product)).toEqual({ M: 5, L: 4 });
    await phone.tap('Back');
    await phone.sees('Your cart is empty');
  });

  test('a declined payment is retried, and the paid order is cancelled for a refund', async ({
    phone,
  }) => {
    const [product, buyer] = await Promise.all([shop.newProduct(), shop.newBuyer()]);
    const id = await shop.place(buyer, [product.line()]);
    await phone.signIn(buyer);
    await phone.tap('Gear orders');
    await phone.tap(new RegExp(product.name));
    await phone.sees(/1[45] min left/);
    await phone.tap('Pay ¥1,000');
    await phone.choose('Decline');
    await phone.sees('The payment was declined');
    await phone.tap('Pay ¥1,000');
    await phone.choose('Succeed and call back twice');
    await phone.tap('Cancel and refund');
    await phone.choose('Cancel and refund');
    await phone.sees('Cancelled and refunded');
    await expect.poll(() => shop.moneyOf(id)).toEqual({ taken: 1000, refunded: 1000, paidOut: 0 });
  });

  test('@check-06 an order delivered 8 days ago has no return button', async ({ phone }) => {
    const { deliveredAt } = await shop.order('demo-gear-8-days');
    expect(Math.floor((Date.now() - deliveredAt) / DAY)).toBe(8);
    await phone.signIn({ uid: 'rider' }, '/orders/demo-gear-delivered');
    await expect(phone.button('Return items')).toBeVisible();
    await phone.open('/orders/demo-gear-8-days');
    await phone.sees('Returns are closed');
    await expect(phone.button('Return items')).toHaveCount(0);
  });

  test('the return button goes as the window closes, and a claim then pays three times', async ({
    phone,
    newPhone,
  }) => {
    const [{ id, product, buyer, staff }, staffs] = await Promise.all([
      shop.newDelivery(),
      newPhone(),
    ]);
    await phone.signIn(buyer, `/orders/${id}`);
    await expect(phone.button('Return items')).toBeVisible();
    await backEnd.server.db
      .doc(`gearOrders/${id}`)
      .update({ deliveredAt: new Date(Date.now() - 7 * DAY + 1000) });
    await staffs.signIn(staff);
    await phone.sees('Returns are closed');
    await expect(phone.button('Return items')).toHaveCount(0);

    await phone.tap('Report a counterfeit');
    await phone.addPhotos(2);
    await phone.fill({ 'Why it looks counterfeit': 'The CCC mark peels off.' });
    await expect(phone.button('Remove photo 2')).toBeVisible();
    await phone.tap('Submit claim');
    await phone.sees('Staff are checking');

    await decide(staffs, 'claims', product.name, 'Confirm counterfeit');
    await staffs.choose('Confirm counterfeit');
    await phone.sees('Claim confirmed');
    await expect
      .poll(() => shop.moneyOf(id))
      .toEqual({ taken: 1000, refunded: 1000, paidOut: 2000 });
    await phone.tap('View order');
    await phone.sees('Compensation');
    await phone.open('/me');
    await phone.tap(/^Notifications/);
    await phone.tap(/You get ¥3,000 in all/);
    await phone.sees('The CCC mark peels off.');
  });
});
