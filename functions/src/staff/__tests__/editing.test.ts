import { UNKNOWN_SPECS } from '../../../../domain/catalogue/content';
import { archiveEntry, listEntries, openEntry, saveEntry } from '../../../../domain/staff/editing';
import { unique } from '../../../../test/support/makers';
import { outcome, useTestServer } from '../../../../test/support/server';
import { publishCatalogue, readPublished } from '../../catalogue/publish';

const { server, call, newRider, newPhoto, read } = useTestServer();
const MODEL = {
  brandId: 'b',
  name: '金吉拉300',
  nameEn: '',
  aliases: '小金，吉拉',
  powertrain: 'petrol',
  year: '2025',
  suggestedPrice: '2万',
  specs: { ...UNKNOWN_SPECS, seatMm: '690' },
  photoUrls: [],
  soundUrls: [],
  soundNote: { zh: '', en: '' },
};

let staff;
const save = (kind, id, content, edit = {}) =>
  outcome(call(staff, saveEntry, { kind, id, content, editId: unique(), basedOn: null, ...edit }));
const archive = (kind, id, archived = true) =>
  outcome(call(staff, archiveEntry, { kind, id, archived }));
const listed = async (query, archived = false) =>
  (await call(staff, listEntries, { kind: 'model', query, archived, afterId: null })).items.map(
    item => item.id,
  );

beforeEach(async () => {
  staff = await newRider({ role: 'staff' });
  await save('brand', 'b', {
    name: '奔达',
    nameEn: 'Benda',
    aliases: '',
    country: 'cn',
    logoUrl: null,
  });
  await save('model', 'm', MODEL, { editId: 'first' });
});

test('an edit publishes exactly what a full rebuild would, and search finds it', async () => {
  const { content, editId } = await call(staff, openEntry, { kind: 'model', id: 'm' });
  expect(
    await save(
      'model',
      'm',
      { ...content, specs: { ...content.specs, seatMm: '', tankL: '15' } },
      { basedOn: editId },
    ),
  ).toBe('accepted');
  expect((await read('models/m')).specs).toEqual({ tankL: 15 });

  const edited = await read('catalogue/manifest');
  await publishCatalogue(server);
  expect(await read('catalogue/manifest')).toEqual(edited);
  expect(await listed('benda xiaojin')).toEqual(['m']);
});

test('a stale edit is refused, and a retry is not', async () => {
  expect(await save('model', 'm', MODEL, { editId: 'first' })).toBe('accepted');
  expect(await save('model', 'm', MODEL, { editId: 'second', basedOn: 'first' })).toBe('accepted');
  expect(await save('model', 'm', MODEL, { editId: 'rival', basedOn: 'first' })).toBe(
    'editedMeanwhile',
  );
});

test('duplicates, bad values and riders’ photos are refused', async () => {
  expect(await save('model', 'twin', { ...MODEL, name: '金吉拉 300' })).toBe('alreadyListed');
  expect(await save('model', 'vague', { ...MODEL, suggestedPrice: '2万多' })).toBe('amountVague');
  expect(
    await save('model', 'borrowed', { ...MODEL, photoUrls: [await newPhoto('someone')] }),
  ).toBe('notAllowed');
});

test('archiving takes a model out of the catalogue and keeps its document', async () => {
  expect(await archive('brand', 'b')).toBe('brandInUse');
  await archive('model', 'm');
  expect([(await readPublished(server)).models, await listed(''), await listed('', true)]).toEqual([
    [],
    [],
    ['m'],
  ]);
  await archive('brand', 'b');
  expect(await archive('model', 'm', false)).toBe('brandArchived');
  await archive('brand', 'b', false);
  await archive('model', 'm', false);
  expect(await listed('300')).toEqual(['m']);
});
