import { shopMakers } from '../support/shop';
import { backEnd, expect, test } from './support/journey';
import { pickSize } from './support/shop';

const shop = shopMakers(backEnd);
const UNREACHED = 'Hairpin cannot be reached';

test.describe('@shop @faults', () => {
  test('an order for the last helmet waits out the network, and is found when its answer is lost', async ({
    phone,
  }) => {
    const [product, buyer] = await Promise.all([
      shop.newProduct({ stock: { M: 1, L: 0 } }),
      shop.newBuyer(),
    ]);
    await phone.signIn(buyer, `/gear/${product.id}`);
    await pickSize(phone, 'M', 'Buy now');
    await phone.sees('18 Example Road');
    await phone.goOffline();
    await phone.tap('Place order');
    await phone.sees(UNREACHED);
    await phone.restart();
    await phone.sees(product.name);
    await phone.goOnline();

    await phone.loseNextAnswer('shop.placeOrder');
    await phone.button('Place order').dblclick();
    await expect(phone.button('Pay ¥1,000')).toBeVisible();
    expect(await shop.ordersOf(buyer)).toHaveLength(1);
    await phone.open('/cart');
    await phone.sees('Your cart is empty');
  });

  test('lost answers make one return and one claim', async ({ phone }) => {
    const { id, buyer } = await shop.newDelivery();
    await phone.signIn(buyer, `/orders/${id}`);
    await phone.loseNextAnswer('shop.askReturn');
    await phone.tap('Return items');
    await phone.choose('Request return');
    await phone.sees('Returning 1');

    await phone.tap('Report a counterfeit');
    await phone.addPhotos(1);
    await phone.fill({ 'Why it looks counterfeit': 'No label' });
    await expect(phone.button('Remove photo 1')).toBeVisible();
    await phone.loseNextAnswer('shop.fileClaim');
    await phone.tap('Submit claim');
    await phone.sees(UNREACHED);
    await phone.restart();
    await phone.tap('Submit claim');
    await phone.sees('Staff are checking');
    const claims = await backEnd.server.db
      .collection('gearClaims')
      .where('orderId', '==', id)
      .get();
    expect([claims.size, (await shop.order(id)).version]).toEqual([1, 5]);
  });

  test('a restock whose answer is lost is added once', async ({ phone }) => {
    const product = await shop.newProduct();
    await phone.signIn(product.staff, `/staff/entries/product/edit?id=${product.id}`);
    await phone.field('In stock').first().fill('25');
    await phone.loseNextAnswer('staff.saveEntry');
    await phone.tap('Save');
    await phone.tap('Keep mine');
    await shop.place(await shop.newBuyer(), [product.line('M', 2)]);
    await phone.tap('Save');
    await phone.sees(/^Saved$/);
    expect(await shop.stockOf(product)).toEqual({ M: 23, L: 5 });
  });
});
