import { unique } from '../support/makers';
import { shopMakers } from '../support/shop';
import { backEnd, expect, test } from './support/journey';
import { enterProduct, pickSize } from './support/shop';

const shop = shopMakers(backEnd);

async function signOut(phone) {
  await phone.open('/me');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.choose('Sign out');
  await expect(phone.button('Sign out')).toHaveCount(0);
}

test.describe('@shop', () => {
  test('a signed-out rider browses by category and price', async ({ phone }) => {
    const prices = async () =>
      (
        await phone.text(/^¥[\d,]+$/).evaluateAll(nodes =>
          nodes
            .map(node => [node.getBoundingClientRect(), node.textContent])
            .sort(([a], [b]) => a.y - b.y || a.x - b.x)
            .map(([, text]) => text),
        )
      ).map(text => Number(text.replace(/\D/g, '')));
    await phone.open('/');
    await phone.tap('Gear');
    for (const [from, to, ofAll, ofHelmets] of [
      ['Newest', 'Lowest price', 188, 620],
      ['Lowest price', 'Highest price', 3280, 3280],
    ]) {
      await phone.find('tab', 'Helmets').click();
      await phone.seesNo('Ridge jacket');
      await phone.tap(from);
      await phone.choose(to, 'radio');
      await expect.poll(async () => (await prices())[0]).toBe(ofHelmets);
      await phone.find('tab', 'All').click();
      await expect.poll(async () => (await prices())[0]).toBe(ofAll);
    }
    await phone.tap(/Apex Carbon/);
    for (const text of [
      'This is sold out for now',
      'GB 811-2022',
      'Genuine, or 3× your money',
      'Return within 7 days',
    ])
      await phone.sees(text);
    await expect(phone.button('Buy now')).toHaveCount(0);
  });

  test('a cart survives a restart and a sign-in, and no other account sees it', async ({
    phone,
  }) => {
    const [product, buyer] = await Promise.all([
      shop.newProduct({ stock: { M: 2, L: 5 } }),
      shop.newBuyer(),
    ]);
    await phone.signIn(buyer, `/gear/${product.id}`);
    await pickSize(phone, 'L', 'Add to cart');
    await signOut(phone);

    await phone.open(`/gear/${product.id}`);
    await phone.tap('Add to cart');
    await phone.find('radio', 'M', phone.find('dialog')).click();
    await phone.choose('Add to cart');
    await phone.tap('Add to cart');
    await phone.tap('Add to cart');
    await phone.sees('You can have at most 2 of this');
    await phone.tap('Cart');
    await phone.restart();
    await expect(phone.find('article')).toHaveText([/Size M ×2/]);

    await phone.signIn(buyer, '/cart');
    await expect(phone.find('article')).toHaveText([/Size M ×2/, /Size L ×1/]);
    await phone.sees('¥2,000');
    await phone.find('checkbox', /· L$/).click();
    await phone.sees('¥3,000');
    await phone.tap('Remove');
    await phone.choose('Remove');
    await expect(phone.find('article')).toHaveText([/Size L/]);
    for (const rider of [null, product.staff]) {
      await (rider ? phone.signIn(rider) : signOut(phone));
      await phone.open('/cart');
      await phone.sees('Your cart is empty');
    }
  });

  test('checkout marks each line whose price or stock changed, before any payment', async ({
    phone,
  }) => {
    const [dearer, scarce, buyer] = await Promise.all([
      shop.newProduct(),
      shop.newProduct({ stock: { M: 2, L: 1 } }),
      shop.newBuyer(),
    ]);
    await phone.signIn(buyer, `/gear/${scarce.id}`);
    for (const size of ['L', 'M', 'M']) await pickSize(phone, size, 'Add to cart');
    await phone.open(`/gear/${dearer.id}`);
    await pickSize(phone, 'M', 'Add to cart');
    await phone.tap('Cart');
    await expect(phone.button('One more').last()).toBeDisabled();
    await phone.tap('Check out');
    await phone.sees('18 Example Road');

    await shop.place(await shop.newBuyer(), [scarce.line('M'), scarce.line('L')]);
    await backEnd.server.db.doc(`products/${dearer.id}`).update({ price: 1200 });
    phone.expectRefusals();
    await phone.tap('Place order');
    await expect(phone.find('article')).toHaveText([
      /from ¥1,000 to ¥1,200/,
      /Only 1 left/,
      /Sold out/,
    ]);
    expect(await shop.ordersOf(buyer)).toEqual([]);
    await phone.tap('Accept changes');
    await phone.tap('Place order');
    await expect(phone.button('Pay ¥2,200')).toBeVisible();
  });

  test('addresses are added, chosen, edited and deleted', async ({ phone }) => {
    const [product, buyer] = await Promise.all([shop.newProduct(), shop.newBuyer()]);
    await shop.newBuyer(buyer, { recipient: 'Zhou' });
    await phone.signIn(buyer, `/gear/${product.id}`);
    await pickSize(phone, 'M', 'Buy now');
    await phone.tap(/^Zhou/);
    await phone.choose(/^Lin/);
    await phone.restart();
    await expect(phone.button(/^Lin.*Guangdong Shenzhen/)).toBeVisible();

    await phone.open('/me');
    await phone.tap('Addresses');
    await phone.tap(/^Zhou/);
    await phone.fill({ 'Mobile number': '139' });
    await phone.tap('Save');
    await phone.sees('Enter an 11-digit');
    await phone.fill({ 'Mobile number': '+86 139-0013-9000' });
    await phone.tap('Save');
    await phone.tap(/^Lin/);
    await phone.tap('Delete this address');
    await phone.choose('Delete');
    await phone.sees('Address deleted');
    await phone.open('/checkout');
    await phone.sees(/^Zhou · 139\s0013\s9000/);
  });

  test('staff enter a product, and restock it while it sells', async ({ phone, newPhone }) => {
    const [name, buyers] = [unique('Visor '), await newPhone()];
    await phone.signIn(await backEnd.newRider({ role: 'staff' }));
    await enterProduct(phone, name);
    await phone.fill({ 'Find by name': name });
    await phone.tap(new RegExp(name));
    await phone.field('In stock').first().fill('10');

    await buyers.signIn(await shop.newBuyer(), '/gear');
    await buyers.tap(new RegExp(name));
    await expect(buyers.find('radio', 'L · Sold out')).toBeDisabled();
    await pickSize(buyers, 'M', 'Buy now');
    await buyers.tap('Place order');
    await expect(buyers.button('Pay ¥1,280')).toBeVisible();

    await phone.tap('Save');
    await phone.sees('¥1,280 · M×9 · L×0');
  });
});
