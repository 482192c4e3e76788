import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { MAX_MODELS } from '../../domain/catalogue/content';
import { cardsOf } from '../../domain/catalogue/published';
import { readPublished } from '../../functions/src/catalogue/publish';
import { useTestServer } from '../support/server';

const { server, newRider, read } = useTestServer();
const folder = mkdtempSync(path.join(tmpdir(), 'operator-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(script, ...args) {
  const env = { ...process.env, GOOGLE_CLOUD_PROJECT: server.auth.app.options.projectId };
  return promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], { env }).then(
    ({ stdout }) => stdout.trim(),
    ({ stderr }) => `failed: ${stderr}`,
  );
}

function load(kind, ...lines) {
  writeFileSync(path.join(folder, 'table.csv'), lines.join('\n'));
  return run('import', kind, path.join(folder, 'table.csv'));
}

test('grant-staff takes a verified account and no other', async () => {
  const [verified, unverified] = [await newRider(), await newRider()];
  await server.auth.updateUser(unverified.uid, { emailVerified: false });
  expect(await run('grant-staff', unverified.email)).toMatch(/^failed.*no verified account/);
  expect(await run('grant-staff', verified.email.toUpperCase())).toContain('is on the staff');
  expect((await server.auth.getUser(verified.uid)).customClaims).toEqual({ role: 'staff' });
  expect([
    (await read(`accounts/${verified.uid}`)).role,
    (await read(`accounts/${unverified.uid}`)).role,
  ]).toEqual(['staff', 'rider']);
});

test('importing models again updates them, keeps what the file lacks, and stops at the limit', async () => {
  const header = 'brand,name,powertrain,year,price';
  await server.db
    .doc('brands/cf')
    .set({ name: '春风', nameEn: 'CFMOTO', country: 'CN', logoUrl: null });
  expect(
    await load(
      'models',
      `${header},seat_mm`,
      '春风,450SR,petrol,2025,28580,795',
      'Kove,800X,petrol,2025,49800,',
    ),
  ).toBe('2 models added, 0 updated, 0 unchanged.');
  expect(
    await load(
      'models',
      header,
      'cf moto,450 SR,petrol,2025,2.38万',
      'Kove,800X,petrol,2025,49800',
    ),
  ).toBe('0 models added, 1 updated, 1 unchanged.');
  expect(await load('models', header, 'Kove,New,petrol,2025,1', 'Kove,Bad,petrol,2025,')).toMatch(
    /^failed: Line 3, column price/,
  );
  expect(
    await load(
      'models',
      header,
      ...range(MAX_MODELS - 1).map(index => `Kove,M${index},petrol,2025,1`),
    ),
  ).toMatch(/^failed.*12000/);

  const cards = cardsOf(await readPublished(server)).sort(
    (a, b) => a.suggestedPrice - b.suggestedPrice,
  );
  expect(cards).toMatchObject([
    { brandId: 'cf', suggestedPrice: 23_800, specs: { seatMm: 795 } },
    { brand: { name: 'Kove' }, name: '800X' },
  ]);
  expect((await server.db.collection('models').get()).size).toBe(2);
});

test('importing questions again updates them, and keeps their English', async () => {
  expect(
    await load(
      'questions',
      'topic,question,question_en,a,b,answer,explanation',
      'road,靠哪侧行驶？,Which side?,左,右,A,靠右',
    ),
  ).toBe('1 questions added, 0 updated.');
  const header = '章节,题目,选项A,选项B,选项C,答案,解析';
  expect(await load('questions', header, '通行规则,靠哪侧行驶?,左,右,,b,靠右')).toBe(
    '0 questions added, 1 updated.',
  );
  expect(await load('questions', header, 'road,另一题,左,右,,C,靠右')).toMatch(
    /^failed: Line 2, column answer: "C"/,
  );
  const { docs } = await server.db.collection('questions').get();
  expect(docs.map(doc => doc.data())).toMatchObject([
    { answerIndex: 1, text: { en: 'Which side?' } },
  ]);
  expect((await read('questionBank/manifest')).partIds).toHaveLength(2);
});
