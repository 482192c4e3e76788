import { range } from 'es-toolkit';
import { RANKING_DAYS } from '../../../domain/catalogue/published';
import { addDays, dayOf } from '../../../domain/core/time';
import { publishCatalogue } from '../../../functions/src/catalogue/publish';
import { recomputeRanking } from '../../../functions/src/catalogue/ranking';
import { writeAll, type Seeding } from '../seeding';
import { DEMO_BRANDS } from './brands';
import { DEMO_MODELS, POPULAR_IDS } from './models';

/** A monogram of our own, since the makers' logos are theirs. */
function monogram(letters: string, colour: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 96 96">
    <rect width="96" height="96" fill="#171a22"/><rect width="96" height="96" fill="${colour}" opacity=".16"/>
    <text transform="skewX(-10)" x="57" y="61" text-anchor="middle" font-family="sans-serif" font-weight="900" font-size="36" fill="${colour}">${letters}</text></svg>`;
}

function viewDays({ server, random }: Seeding): [string, object][] {
  const appeal = DEMO_MODELS.map(
    ({ id }) =>
      [
        id,
        POPULAR_IDS.includes(id) ? 900 - 55 * POPULAR_IDS.indexOf(id) : random.between(15, 260),
      ] as const,
  );
  return range(RANKING_DAYS.month).map(back => [
    `viewDays/${addDays(dayOf(server.now()), -back)}`,
    {
      counts: Object.fromEntries(
        appeal.map(([id, views], index) => [
          id,
          Math.round(views * (0.95 + random.share() / 10) * (back < 7 ? 1 : 0.7 + (index % 4) / 5)),
        ]),
      ),
    },
  ]);
}

export async function seedCatalogue(seeding: Seeding): Promise<void> {
  const { server, pictures } = seeding;
  const brands = DEMO_BRANDS.map(
    async ([id, name, nameEn, country, colour, letters, ...aliases]) =>
      [
        `brands/${id}`,
        {
          name,
          nameEn,
          country,
          aliases,
          logoUrl: await pictures.store(monogram(letters, colour)),
        },
      ] as const,
  );
  const models = DEMO_MODELS.map(async ({ id, paint, ...model }) => {
    const photoUrls = await Promise.all(
      [0, 3, 5].map(shift => pictures.bike(model.specs.style, paint + shift)),
    );
    return [
      `models/${id}`,
      {
        ...model,
        photoUrls: [...new Set(photoUrls)],
        soundUrls: [],
        viewCount7d: 0,
        viewCount30d: 0,
      },
    ] as const;
  });
  await writeAll(server, [...(await Promise.all([...brands, ...models])), ...viewDays(seeding)]);
  await publishCatalogue(server);
  await recomputeRanking(server);
}
