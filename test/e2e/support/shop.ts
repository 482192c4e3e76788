/** As staff, enters a ¥1,280 helmet with 3 in M and none in L. It uses only the page. */
export async function enterProduct(phone, name) {
  await phone.open('/staff/entries/product');
  await phone.tap('Add new');
  await phone.addPhotos(1);
  await phone.find('radio', 'Helmets').click();
  await phone.fill({
    Brand: 'Farhill',
    Name: name,
    Price: '1,280元',
    'Size name': 'M',
    'In stock': '3',
    Certification: 'GB 811-2022',
    Description: 'A full-face helmet.',
  });
  await phone.tap('Add: Size');
  await phone.field('Size name').last().fill('L');
  await phone.field('In stock').last().fill('0');
  await phone.tap('Save');
  await phone.sees(/^Saved$/);
}

export async function pickSize(phone, size, button: 'Add to cart' | 'Buy now') {
  await phone.find('radio', size).click();
  await phone.tap(button);
}
