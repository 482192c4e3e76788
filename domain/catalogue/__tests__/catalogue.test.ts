import { DEMO_BRANDS } from '../../../dev/seed/catalogue/brands';
import { DEMO_MODELS } from '../../../dev/seed/catalogue/models';
import { searchTerms } from '../../../functions/src/core/searchTerms';
import { packTerms } from '../../input/words';
import { brandRanges, openCatalogue, rivalsOf } from '../catalogue';
import { findModels } from '../finder';
import { licenceFor } from '../model';
import { packModel } from '../published';
import { searchCatalogue } from '../search';
import { compareModels } from '../specSheet';

const termsOf = names => packTerms(searchTerms(names));
const catalogue = openCatalogue({
  brands: [...DEMO_BRANDS, ['luyuan', '绿源', 'Luyuan', 'CN', '', '']].map(
    ([id, name, nameEn, country, , , ...aliases]) => ({
      id,
      name,
      nameEn,
      country,
      terms: termsOf([name, nameEn, ...aliases]),
    }),
  ),
  models: DEMO_MODELS.map(model =>
    packModel({ ...model, photoUrls: [] }, termsOf([model.name, model.nameEn, ...model.aliases])),
  ),
});
const found = query => searchCatalogue(catalogue, query).models.map(model => model.id);
const card = id => catalogue.modelById.get(id);

describe('search', () => {
  test.each(['春风', 'CFMOTO', 'cf moto', 'cf mo', 'chunfeng', 'chun feng'])(
    '%s lists the whole brand',
    query => {
      expect(found(query).sort()).toEqual(
        DEMO_MODELS.filter(model => model.brandId === 'cfmoto')
          .map(model => model.id)
          .sort(),
      );
    },
  );

  test.each([
    ['春风450sr', 'cfmoto-450sr'],
    ['450 SR', 'cfmoto-450sr'],
    ['４５０ＳＲ', 'cfmoto-450sr'],
    ['cf moto 450sr', 'cfmoto-450sr'],
    ['450sr 春风', 'cfmoto-450sr'],
    ['hondacb400', 'honda-cb400f'],
    ['mt07', 'yamaha-mt-07'],
    ['r1300gs', 'bmw-r-1300-gs'],
    ['水鸟', 'bmw-r-1300-gs'],
    ['jinjila', 'benda-chinchilla-300'],
    ['streettriple', 'triumph-street-triple-rs'],
  ])('%s puts %s first', (query, id) => expect(found(query)[0]).toBe(id));

  test('绿 is typed lv', () =>
    expect(searchCatalogue(catalogue, 'lvyuan').brands).toMatchObject([{ id: 'luyuan' }]));

  test.each(['', '  ', '.*', '((', 'zzzz', '春风 ninja'])('"%s" finds nothing', query =>
    expect(found(query)).toEqual([]),
  );
});

describe('the finder', () => {
  test('applies every filter, with its bounds included', () => {
    const filters = {
      onRoad: { max: 31_909 },
      seatMm: { min: 790, max: 795 },
      displacement: { min: 300 },
      styles: ['sport'],
      transmissions: ['manual'],
      absOnly: true,
    };
    expect(findModels(catalogue, filters, 'dearest').map(model => model.id)).toEqual([
      'cfmoto-450sr',
      'kove-321rr',
    ]);
  });

  test('sorts as a plain sort would, with unknown figures last', () => {
    const ranges = findModels(catalogue, {}, 'longestRange').map(model => model.specs.rangeKm);
    expect(ranges).toEqual(
      catalogue.models.map(model => model.specs.rangeKm).sort((a, b) => b - a),
    );
    const prices = findModels(catalogue, {}, 'cheapest').map(model => model.onRoad);
    expect(prices).toEqual(catalogue.models.map(model => model.onRoad).sort((a, b) => a - b));
  });

  test('does not take a missing figure for a small one', () => {
    expect(
      findModels(catalogue, { displacement: { max: 150 }, powertrains: ['ebike'] }, 'cheapest'),
    ).toEqual([]);
  });
});

test('brands are split by origin and need a model', () => {
  const domestic = brandRanges(catalogue, 'domestic', 'zh');
  expect(domestic.slice(0, 3).map(brand => brand.name)).toEqual(['奔达', '春风', '豪爵']);
  expect(domestic.map(brand => brand.id)).not.toContain('luyuan');
  expect(domestic[1]).toMatchObject({ count: 8, fromPrice: 16_580 });
});

test('rivals are other brands near the price, the same style first', () => {
  const rivals = rivalsOf(catalogue, card('cfmoto-450sr'));
  expect(rivals[0].id).toBe('kove-450rr');
  expect(
    rivals.filter(
      rival => rival.brandId === 'cfmoto' || Math.abs(rival.suggestedPrice / 28_580 - 1) > 0.3,
    ),
  ).toEqual([]);
});

test('a comparison marks differences, and a best only where there is one', () => {
  const rows = Object.fromEntries(
    compareModels([card('cfmoto-450sr'), card('kawasaki-ninja-500')]).map(row => [
      row.key,
      [row.differs, ...row.cells.map(cell => cell.best)],
    ]),
  );
  expect(rows).toMatchObject({
    suggestedPrice: [true, true, false],
    powerKw: [true, false, true],
    seatMm: [true, false, false],
    topSpeedKmh: [false, false, false],
  });
  expect(rows).not.toHaveProperty('rangeKm');
});

test.each([
  ['ebike', {}, 'none'],
  ['electric_moped', {}, 'F'],
  ['electric_motorcycle', {}, 'E'],
  ['petrol', { displacement: 49, topSpeedKmh: 48 }, 'F'],
  ['petrol', { displacement: 49, topSpeedKmh: 60 }, 'E'],
  ['petrol', { style: 'sidecar' }, 'D'],
])('%s %j needs licence %s', (powertrain, specs, licence) =>
  expect(licenceFor({ powertrain, specs })).toBe(licence),
);
