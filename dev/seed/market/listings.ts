import { nameIn, type Language } from '../../../domain/core/language';
import { DAY, dayOf, HOUR } from '../../../domain/core/time';
import type { Listing } from '../../../domain/market/listing';
import { submittedListing } from '../../../domain/market/selling';
import { DEMO_LOGINS } from '../../logins';
import { DEMO_RIDERS } from '../accounts/riders';
import { DEMO_BRANDS } from '../catalogue/brands';
import { DEMO_MODELS, type DemoModel } from '../catalogue/models';
import { drawBike, PAINTS } from '../drawing/studio';
import type { Seeding } from '../seeding';

const STORIES = [
  '平时通勤，周末偶尔跑山。一直在店里按时保养，记录都在。换大排量了，给它找个新主人。',
  '地库停放，没淋过几次雨。加装了护杠和手机支架，原厂件都留着，一起带走。',
  '刚做完大保养，前后胎和刹车片都是新的。手续齐全，随时可以看车过户。',
  '工作调动要去外地，只好出手。两把钥匙、发票都在，保险还有半年多。',
  '家里添了娃，没时间骑了。车况很好，冷车一把着，欢迎带师傅来验车。',
];
const FAULTS = [
  '',
  '',
  '原地倒过一次，右侧护板有划痕。',
  '后胎还能跑两三千公里，建议尽快更换。',
  '左后视镜换过副厂件。',
];
const CLOSE_UPS = ['-60 -500 560 448', '-480 -430 580 464'];

/** The whole bike, its front and its tail. Those of the demo's logins are their own, so that they can edit them. */
function photosOf(
  { pictures }: Seeding,
  { specs }: DemoModel,
  paint: number,
  sellerId: string,
): Promise<string[]> {
  const owner = DEMO_LOGINS.some(login => login.uid === sellerId) ? { ownerId: sellerId } : {};
  const whole = drawBike(specs.style, PAINTS[paint % PAINTS.length] ?? 'red');
  const closeUp = (box: string): string =>
    whole.replace(
      /width="\d+" height="\d+" viewBox="[^"]+"/,
      `width="900" height="720" viewBox="${box}"`,
    );
  return Promise.all([
    pictures.bike(specs.style, paint, owner),
    ...CLOSE_UPS.map(box => pictures.store(closeUp(box), owner)),
  ]);
}

export interface Sketch extends Partial<Listing> {
  id: string;
  modelId: string;
  sellerId: string;
  monthsOld?: number;
  daysListed?: number;
  /** Steps along `PAINTS` from the model's own. */
  repaint?: number;
}

/** A plausible live listing, unless the sketch says otherwise. */
export async function sampleListing(seeding: Seeding, sketch: Sketch): Promise<Listing> {
  const { server, random } = seeding;
  const {
    monthsOld = random.between(8, 50),
    daysListed = random.between(0, 25),
    repaint = 0,
    ...fields
  } = sketch;
  const model = DEMO_MODELS.find(({ id }) => id === sketch.modelId);
  const [, name, nameEn] = DEMO_BRANDS.find(([id]) => id === model?.brandId) ?? [];
  if (!model || !name) throw new Error(`The demo has no model ${sketch.modelId}`);

  const titleIn = (language: Language): string =>
    `${nameIn(language, { name, nameEn })} ${nameIn(language, model)}`;
  const registeredMonth = dayOf(server.now() - monthsOld * 30.44 * DAY).slice(0, 7);
  const price =
    Math.round((model.suggestedPrice * 0.991 ** monthsOld * (0.8 + random.share() / 10)) / 100) *
    100;
  const listedAt = server.now() - daysListed * DAY - random.between(HOUR, 20 * HOUR);
  const petrolStandard = monthsOld > 90 ? 'china3' : 'china4';
  const listing = submittedListing(
    {
      id: sketch.id,
      sellerId: sketch.sellerId,
      modelId: model.id,
      brandId: model.brandId,
      powertrain: model.powertrain,
      title: { zh: titleIn('zh'), en: titleIn('en') },
      year: parseInt(registeredMonth, 10),
      registeredMonth,
      price,
      km: Math.round((monthsOld * random.between(150, 550)) / 100) * 100,
      city: DEMO_RIDERS.find(({ uid }) => uid === sketch.sellerId)?.city ?? '110100',
      transfers: random.pick([0, 0, 0, 1, 1, 2]),
      emission: model.powertrain === 'petrol' ? petrolStandard : 'electric',
      faults: random.pick(FAULTS),
      description: random.pick(STORIES),
      photoUrls: await photosOf(seeding, model, model.paint + repaint, sketch.sellerId),
    },
    listedAt,
  );
  return {
    ...listing,
    ...(!fields.status && {
      status: 'live',
      approved: true,
      listedAt,
      livePrice: fields.price ?? price,
    }),
    ...fields,
  };
}
