import { range } from 'es-toolkit';
import { embed } from '../../domain/articles/markdown';
import { DAY } from '../../domain/core/time';
import { keysOfQuery } from '../../domain/input/searchKeys';
import { HOUSE } from '../../domain/media/media';
import { articleFields } from '../../functions/src/articles/fields';
import { searchArticles } from '../../src/services/articles/articles';
import { useAppClient } from '../support/client';
import { articleContent, newArticle } from '../support/content';
import { useTestServer } from '../support/server';

const { server, newModel, newPhoto, advance, runJob } = useTestServer();
useAppClient(server.auth.app.options.projectId);
const found = async query => (await searchArticles(keysOfQuery(query))).map(hit => hit.id);

test('an article is found by its title and its models, however they are typed', async () => {
  await server.db
    .doc('brands/cfmoto')
    .set({ name: '春风', nameEn: 'CFMOTO', country: 'CN', logoUrl: null });
  const fields = {
    title: '长途评测 Constructor championships',
    modelIds: [(await newModel({ name: '450SR' })).id],
  };
  const id = await newArticle(server, fields);
  await newArticle(server, { ...fields, status: 'draft' });
  await newArticle(server, { ...fields, archived: true });

  for (const query of [
    '春风评测',
    '４５０ｓｒ',
    'chunfeng 450',
    'CFM 长途',
    'constructor',
    'championships',
  ])
    expect([query, await found(query)]).toEqual([query, [id]]);
  for (const query of ['春风 650', '短途']) expect(await found(query)).toEqual([]);
});

test('old articles with every word are found behind many that have only one', async () => {
  const oldest = await newArticle(server, { title: '本田 touring', publishedAt: 1000 });
  const old = await newArticle(server, { title: '本田 touring', publishedAt: 2000 });
  const newer = await Promise.all(
    range(40).map(index =>
      newArticle(server, { title: index % 2 ? '本田' : 'touring', publishedAt: 1e12 - index }),
    ),
  );

  expect(await found('touring 本田')).toEqual([old, oldest]);
  expect(await found('本田')).toEqual(newer.filter((_, index) => index % 2).slice(0, 12));
});

test('an article is dated when it is first published', async () => {
  const dateOf = async (status, before?) =>
    (await articleFields(server, articleContent({ status }), before)).publishedAt;
  expect([await dateOf('draft'), await dateOf('published'), await dateOf('published', 5)]).toEqual([
    null,
    server.now(),
    5,
  ]);
});

test('the sweep spares the cover and what the body embeds', async () => {
  const urls = await Promise.all(range(3).map(() => newPhoto(HOUSE)));
  await newArticle(server, { coverUrl: urls[0], body: embed('photo', urls[1]), status: 'draft' });
  advance(2 * DAY);
  await runJob('sweepUploads');
  expect(
    await Promise.all(urls.map(async url => !!(await server.blobs.open(url, 'full')))),
  ).toEqual([true, true, false]);
});
