import { addDays, dayOf } from '../../domain/core/time';
import { applyAsMerchant, decideApplication } from '../../domain/merchants/application';
import { bookOffer, stepBooking } from '../../domain/merchants/booking';
import { askForPrice, stepEnquiry } from '../../domain/merchants/enquiry';
import { WEEKDAYS } from '../../domain/merchants/hours';
import { saveOffer } from '../../domain/merchants/offer';
import { unique } from './makers';
import { randomInt } from 'node:crypto';
export const CONTACT = { name: 'Lin', phone: '138 0013 8000', note: '' };
export const inDays = days => addDays(dayOf(Date.now()), days);
export const QUOTE = {
  bike: 19_000,
  tax: 1681,
  plate: 500,
  insurance: 300,
  extras: 0,
  validUntil: inDays(7),
  remarks: '',
};
const OFFER = {
  name: 'Oil change',
  details: '',
  price: 200,
  listPrice: 300,
  modelId: null,
  deposit: 2000,
  photoUrls: [],
};

/** Makes merchants and dealings through the real handlers. `kit` is a test server, or the journeys' back end. */
export function merchantMakers({ server, call, newRider, newModel, newPhoto }) {
  const read = async path => (await server.db.doc(path).get()).data();
  const stepper = (collection, contract) => async (who, id, action, reason?) =>
    call(who, contract, { id, action, reason, seen: (await read(`${collection}/${id}`)).version });

  const makers = {
    read,
    decide: stepper('merchantApplications', decideApplication),
    stepBooking: stepper('bookings', stepBooking),
    stepEnquiry: stepper('enquiries', stepEnquiry),

    async newBrandedModel() {
      const brandId = unique('brand-');
      await server.db
        .doc(`brands/${brandId}`)
        .set({ name: 'Farhill', country: 'CN', logoUrl: null });
      return newModel({ brandId });
    },

    /** It lies somewhere in the far west, away from the demo's. */
    async apply(kind, fields = {}, rider?) {
      const owner = rider ?? (await newRider());
      const form = {
        kind,
        name: unique('Shop '),
        credentialUrls: [await newPhoto(owner.uid, 'private')],
        photoUrls: [],
        about: '',
        city: '540100',
        address: '1 Sample Road',
        place: { lat: randomInt(30_000, 42_000) / 1000, lng: randomInt(80_000, 95_000) / 1000 },
        phone: '400 000 0000',
        hours: { days: WEEKDAYS, opens: '09:00', closes: '18:00' },
        brandIds: [],
        offersTowing: false,
        bays: 1,
        ...fields,
      };
      await call(owner, applyAsMerchant, form);
      return {
        owner,
        form,
        name: form.name,
        id: (await read(`merchantApplications/${owner.uid}`)).merchantId,
      };
    },

    async newMerchant(kind, fields = {}, rider?) {
      const [made, staff] = await Promise.all([
        makers.apply(kind, fields, rider),
        newRider({ role: 'staff' }),
      ]);
      await makers.decide(staff, made.owner.uid, 'approve');
      return { ...made, owner: { ...made.owner, role: 'merchant' } };
    },

    async newOffer(merchant, fields = {}) {
      const model = merchant.form.kind === 'rental' ? await makers.newBrandedModel() : null;
      const offer = { ...OFFER, id: unique('offer-'), modelId: model?.id ?? null, ...fields };
      await call(merchant.owner, saveOffer, offer);
      return { ...offer, title: model ? `Farhill ${model.name}` : offer.name };
    },

    async book(rider, offer, fields = {}) {
      const request = {
        ...CONTACT,
        id: unique('booking-'),
        offerId: offer.id,
        price: offer.price,
        deposit: offer.modelId ? offer.deposit : undefined,
        firstDay: inDays(1),
        lastDay: inDays(2),
        hour: 10,
      };
      return (await call(rider, bookOffer, { ...request, ...fields })).bookingId;
    },

    async ask(rider, modelId, dealers, fields = {}) {
      const request = {
        ...CONTACT,
        groupId: unique('ask-'),
        modelId,
        merchantIds: dealers.map(({ id }) => id),
        ...fields,
      };
      await call(rider, askForPrice, request);
      return dealers.map((_, index) => `${request.groupId}-${index}`);
    },

    async sentBy({ uid }, collection) {
      const { docs } = await server.db.collection(collection).where('userId', '==', uid).get();
      return docs.map(doc => ({ ...doc.data(), id: doc.id }));
    },

    toldTo: async rider => (await makers.sentBy(rider, 'notices')).map(({ key }) => key),
  };
  return makers;
}
