import { typicalOnRoad } from '../../../domain/catalogue/cost';
import { ownerEntryId } from '../../../domain/catalogue/review';
import { DAY, dayOf, HOUR } from '../../../domain/core/time';
import { deriveOwnerPrices } from '../../../functions/src/catalogue/ownerPrices';
import { deriveRating } from '../../../functions/src/catalogue/ratings';
import { DEMO_RIDERS } from '../accounts/riders';
import { writeAll, type Seeding } from '../seeding';
import { DEMO_MODELS, POPULAR_IDS, type DemoModel } from './models';

const OPINIONS: [rating: number, text: string][] = [
  [5, '提车半年，通勤加周末跑山都是它。起步很顺，低速好控制，到现在没出过毛病。'],
  [5, '同价位试了三台，最后还是选它。做工比照片里好，刹车线性，新手也不慌。'],
  [4, '动力够用，车身重心低，挪车不费劲。坐垫偏硬，连续骑两小时得下来歇会儿。'],
  [4, '外观没得说，停哪儿都有人问。原厂胎雨天一般，换了一套之后踏实多了。'],
  [5, '五千公里，只做过常规保养。用车成本比想象中低，售后网点也好找。'],
  [3, '车本身不错，就是后减震太硬，带人过减速带很难受。配件等了两个星期。'],
  [4, '身高 170，双脚前掌能着地。大灯晚上够亮，后视镜视野小了点。'],
  [5, 'Easy to live with in city traffic, and still fun on a Sunday. I would buy it again.'],
  [
    4,
    'Good brakes and a clear dash. The mirrors buzz a little, and the seat gets firm after an hour.',
  ],
  [2, '仪表进过一次水汽，店里给换了，但来回跑了三趟。希望品控再稳一点。'],
];

async function seedModel(
  { server, random, pictures }: Seeding,
  { id: modelId, suggestedPrice, specs, paint }: DemoModel,
): Promise<void> {
  const popular = POPULAR_IDS.includes(modelId);
  const prices = random
    .some(DEMO_RIDERS, popular ? random.between(11, 16) : random.between(0, 5))
    .map(({ uid, city }) => {
      const barePrice = Math.round((suggestedPrice * (0.92 + random.share() * 0.08)) / 10) * 10;
      const onRoadPrice =
        Math.round(typicalOnRoad(barePrice, specs.displacement ?? null) / 10) * 10;
      const date = dayOf(server.now() - random.between(0, 85) * DAY);
      return [
        `priceReports/${ownerEntryId(modelId, uid)}`,
        { modelId, userId: uid, barePrice, onRoadPrice, city, date },
      ] as const;
    });

  const authors = random.some(DEMO_RIDERS, OPINIONS.length);
  const reviews = random
    .some(OPINIONS, popular ? random.between(6, 9) : random.between(0, 3))
    .map(async ([rating, text], index) => {
      const userId = authors[index]?.uid ?? 'rider';
      const createdAt = server.now() - (index * 200 + random.between(3, 150)) * HOUR;
      const photoUrls =
        popular && index === 0
          ? [await pictures.bike(specs.style, paint, { ownerId: userId })]
          : [];
      return [
        `reviews/${ownerEntryId(modelId, userId)}`,
        { modelId, userId, rating, text, photoUrls, createdAt, updatedAt: createdAt },
      ] as const;
    });

  await writeAll(server, [...prices, ...(await Promise.all(reviews))]);
  await deriveOwnerPrices(server, modelId);
  await deriveRating(server, modelId);
}

export async function seedOwners(seeding: Seeding): Promise<void> {
  await Promise.all(DEMO_MODELS.map(model => seedModel(seeding, model)));
}
