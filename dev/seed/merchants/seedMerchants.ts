import type { z } from 'zod';
import { DAY } from '../../../domain/core/time';
import { type applicationFormSchema, applyAsMerchant } from '../../../domain/merchants/application';
import { saveOffer } from '../../../domain/merchants/offer';
import { approvedMerchant } from '../../../functions/src/merchants/applications';
import { enrol, identityFor } from '../accounts/riders';
import type { Pictures } from '../pictures';
import { callAs, writeAll, type Seeding } from '../seeding';
import { DEMO_BUSINESSES, sampleOffers, samplePage, type BusinessSketch } from './businesses';
import { seedDealings } from './dealings';
import { SAMPLE_CREDENTIAL } from './drawings';

export async function sampleMerchant(
  pictures: Pictures,
  sketch: BusinessSketch,
): Promise<[path: string, fields: object]> {
  return [
    `merchants/${sketch.id}`,
    approvedMerchant({
      ...sketch,
      id: sketch.ownerUserId,
      page: await samplePage(pictures, sketch),
    }),
  ];
}

export async function sampleApplication(
  pictures: Pictures,
  sketch: Omit<BusinessSketch, 'id' | 'nth'>,
): Promise<z.output<typeof applicationFormSchema>> {
  return {
    ...(await samplePage(pictures, { ...sketch, nth: 0 })),
    kind: sketch.kind,
    name: sketch.name,
    credentialUrls: [
      await pictures.store(SAMPLE_CREDENTIAL, {
        ownerId: sketch.ownerUserId,
        visibility: 'private',
      }),
    ],
  };
}

const APPLICANTS = [
  {
    ownerUserId: 'laoqiao',
    kind: 'repair',
    name: '老乔摩托工坊',
    city: '500100',
    place: { lat: 29.56, lng: 106.53 },
  },
  {
    ownerUserId: 'dapeng',
    kind: 'rental',
    name: '大鹏摩旅租车',
    city: '610100',
    place: { lat: 34.26, lng: 108.94 },
  },
] as const;

export async function seedMerchants({ server, pictures }: Seeding): Promise<void> {
  const openedAt = server.now() - 120 * DAY;
  const earlier = { ...server, now: () => openedAt };
  await writeAll(
    server,
    await Promise.all(DEMO_BUSINESSES.map(sketch => sampleMerchant(pictures, sketch))),
  );
  await Promise.all(
    DEMO_BUSINESSES.map(async sketch => {
      const owner = await enrol(earlier, {
        uid: sketch.ownerUserId,
        displayName: sketch.name,
        city: sketch.city,
        role: 'merchant',
      });
      for (const [index, offer] of sampleOffers(sketch).entries())
        await callAs(earlier, owner, saveOffer, { ...offer, id: `${sketch.id}-${index}` });
    }),
  );
  for (const applicant of APPLICANTS)
    await callAs(
      server,
      identityFor(applicant.ownerUserId),
      applyAsMerchant,
      await sampleApplication(pictures, applicant),
    );
  await seedDealings(server);
}
