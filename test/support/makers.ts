import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { enrol } from '../../dev/seed/accounts/riders';
import { storeUpload } from '../../functions/src/media/uploads';

export const unique = (prefix = 'x') => `${prefix}${randomBytes(5).toString('hex')}`;

export function jpeg({ width = 320, height = 240, background = '#c33' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Makes things that no other test uses, so tests can share a database. */
export function makersFor(server) {
  return {
    /** A verified rider with a profile. The result is also their identity for a call. */
    async newRider({ role = 'rider', city = '110100', displayName = unique('Rider ') } = {}) {
      return {
        ...(await enrol(server, { uid: unique('u'), displayName, city, role })),
        displayName,
      };
    },

    /** A model that is not yet in the published catalogue. */
    async newModel(fields = {}) {
      const model = {
        brandId: 'cfmoto',
        name: unique('M'),
        powertrain: 'petrol',
        year: 2025,
        suggestedPrice: 20_000,
        specs: { displacement: 300 },
        photoUrls: [],
        ...fields,
      };
      const id = unique('model-');
      await server.db.doc(`models/${id}`).set(model);
      return { ...model, id };
    },

    async newPhoto(ownerId, visibility = 'public') {
      return storeUpload(server, { ownerId, visibility, id: unique() }, await jpeg());
    },
  };
}
