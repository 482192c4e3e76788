import { readFileSync } from 'node:fs';
import { memoize, uniq } from 'es-toolkit';
import { articleContentSchema, type ArticleContent } from '../../../domain/articles/article';
import { embed } from '../../../domain/articles/markdown';
import { yuan } from '../../../domain/core/figures';
import { LANGUAGES, nameIn, type Bilingual, type Language } from '../../../domain/core/language';
import { HOUR } from '../../../domain/core/time';
import { articleFields } from '../../../functions/src/articles/fields';
import { DEMO_MODELS, type DemoModel } from '../catalogue/models';
import { SLALOM_FILM } from '../licence/slalom';
import type { Pictures } from '../pictures';
import { writeAll, type Seeding } from '../seeding';
import { engineSound } from './engineSound';
import { STORIES, type Story } from './stories';

const SOUND_NOTE = { zh: '合成示例，并非实车录音', en: 'Synthesised sample, not a recording' };
const WORDS = {
  zh: {
    specs: ['指导价', '功率', '车重', '座高'],
    drawing: '示意图',
    film: '示例动画',
    sound: ' 缸（合成示例）',
    notice: '示例文章，由 AI 模型编写。数据为近似值，没有人为本文试驾或测量。',
  },
  en: {
    specs: ['Price', 'Power', 'Weight', 'Seat'],
    drawing: 'An illustration',
    film: 'Sample animation',
    sound: '-cylinder (synthesised sample)',
    notice:
      'A model-written sample. Its figures are approximate, and nobody rode or measured a bike for it.',
  },
};

const soundsOf = memoize((cylinders: number) => ({
  idle: engineSound(cylinders, 'idle'),
  revs: engineSound(cylinders, 'revs'),
}));
const cylinderCounts = (models: DemoModel[]): number[] =>
  uniq(models.flatMap(model => model.specs.cylinders ?? []));
const bilingual = ([zh, en]: Story['title']): Bilingual => ({ zh, en });

function specTable(language: Language, models: DemoModel[]): string {
  const columns = models.map(({ suggestedPrice, specs }) => [
    yuan(suggestedPrice),
    `${specs.powerKw} kW`,
    `${specs.weightKg} kg`,
    `${specs.seatMm} mm`,
  ]);
  return [
    [language === 'zh' ? '车型' : 'Model', ...models.map(model => nameIn(language, model))],
    ['-', ...models.map(() => '-')],
    ...WORDS[language].specs.map((label, row) => [label, ...columns.map(column => column[row])]),
  ]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

export async function contentOf(story: Story, pictures: Pictures): Promise<ArticleContent> {
  const models = story.modelIds.flatMap(id => DEMO_MODELS.filter(model => model.id === id));
  const picture = (model: DemoModel | undefined, shift: number): Promise<string> =>
    pictures.bike(model?.specs.style ?? 'naked', (model?.paint ?? 0) + shift);
  const photo = await picture(models.at(-1), models.length > 1 ? 0 : 3);
  const film = await pictures.store(readFileSync(SLALOM_FILM));
  const sounds = await Promise.all(
    cylinderCounts(models).map(async count => ({
      count,
      url: await pictures.store(soundsOf(count).revs),
    })),
  );

  const bodyIn = (language: Language): string =>
    `${bilingual(story.body)[language]}\n\n> ${WORDS[language].notice}`
      .replace('{specs}', specTable(language, models))
      .replace('{photo}', embed('photo', photo, WORDS[language].drawing))
      .replace('{video}', embed('video', film, WORDS[language].film))
      .replace(
        '{sounds}',
        sounds
          .map(({ count, url }) => embed('audio', url, count + WORDS[language].sound))
          .join('\n\n'),
      );

  return articleContentSchema.parse({
    ...story,
    title: bilingual(story.title),
    summary: bilingual(story.summary),
    body: Object.fromEntries(LANGUAGES.map(language => [language, bodyIn(language)])),
    coverUrl: await picture(models[0], 0),
    status: story.draft ? 'draft' : 'published',
    archived: false,
  });
}

async function seedSounds({ server, pictures }: Seeding): Promise<void> {
  const batch = server.db.batch();
  for (const count of cylinderCounts(DEMO_MODELS)) {
    const soundUrls = await Promise.all(
      Object.values(soundsOf(count)).map(sound => pictures.store(sound)),
    );
    for (const { id } of DEMO_MODELS.filter(model => model.specs.cylinders === count))
      batch.update(server.db.doc(`models/${id}`), { soundUrls, soundNote: SOUND_NOTE });
  }
  await batch.commit();
}

export async function seedArticles(seeding: Seeding): Promise<void> {
  const { server, pictures } = seeding;
  await seedSounds(seeding);
  const articles = STORIES.map(async (story, index) => {
    const publishedAt = story.draft ? null : server.now() - (3 + 31 * index) * HOUR;
    return [
      `articles/${story.id}`,
      await articleFields(server, await contentOf(story, pictures), publishedAt),
    ] as const;
  });
  await writeAll(server, await Promise.all(articles));
}
