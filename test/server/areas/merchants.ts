import { merchantMakers } from '../../support/merchants';

export const access = {
  'merchants.apply': 'verified',
  'merchants.decide': 'staff',
  'merchants.savePage': 'merchant',
  'merchants.saveOffer': 'merchant',
  'merchants.removeOffer': 'merchant',
  'merchants.ask': 'verified',
  'merchants.quote': 'merchant',
  'merchants.stepEnquiry': 'rider',
  'merchants.book': 'verified',
  'merchants.tow': 'verified',
  'merchants.stepBooking': 'rider',
};

export async function useEverything(kit, leaver) {
  const made = merchantMakers(kit);
  const contact = { name: leaver.displayName, phone: leaver.phone, note: `Ring ${leaver.phone}` };
  const model = await made.newBrandedModel();
  const [dealer, firm] = await Promise.all([
    made.newMerchant('dealer', { brandIds: [model.brandId] }),
    made.newMerchant('rental'),
  ]);
  const [enquiryId] = await made.ask(leaver, model.id, [dealer], contact);
  const vehicle = await made.newOffer(firm);
  const bookingId = await made.book(leaver, vehicle, contact);
  await made.stepBooking(firm.owner, bookingId, 'accept');
  await made.apply('repair', { phone: leaver.phone }, leaver);

  return async () => {
    expect(await kit.read(`enquiries/${enquiryId}`)).toMatchObject({
      status: 'closed',
      userId: null,
    });
    expect(await kit.read(`bookings/${bookingId}`)).toMatchObject({
      status: 'cancelled',
      userId: null,
      total: 400,
    });
    expect((await kit.read(`offers/${vehicle.id}`)).taken).toEqual([]);
  };
}
