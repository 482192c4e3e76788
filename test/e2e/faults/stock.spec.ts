import { shopMakers } from '../../support/shop';
import { backEnd, expect, test } from '../support/journey';
import { pickSize } from '../support/shop';

const shop = shopMakers(backEnd);

test.describe('@shop @faults', () => {
  test('an order for the last item opens when its response is lost', async ({ phone }) => {
    const product = await shop.newProduct({ stock: { M: 1, L: 0 } });
    await phone.signIn(await shop.newBuyer(), `/gear/${product.id}`);
    await pickSize(phone, 'M', 'Buy now');
    await phone.sees('18 Example Road');
    await phone.dropResponse('shop.placeOrder', () => phone.tap('Place order'));
    await expect(phone.button('Pay ¥1,000')).toBeVisible();
    await phone.open('/cart');
    await phone.sees('Your cart is empty');
  });

  test('a retried restock subtracts the sales since the first attempt', async ({ phone }) => {
    const product = await shop.newProduct();
    await phone.signIn(product.staff, `/staff/entries/product/edit?id=${product.id}`);
    await phone.field('In stock').first().fill('25');
    await phone.dropResponse('staff.saveEntry', () => phone.tap('Save'));
    await shop.place(await shop.newBuyer(), [product.line('M', 2)]);
    await phone.tap('Save');
    await phone.sees(/^Saved$/);
    expect(await shop.stockOf(product)).toEqual({ M: 23, L: 5 });
  });
});
