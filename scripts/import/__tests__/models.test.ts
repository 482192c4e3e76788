import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import writeWorkbook from 'write-excel-file/universal';
import { models } from '../models';
import { readSheets } from '../sheets';
import { readRows } from '../table';

const folder = mkdtempSync(path.join(tmpdir(), 'import-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(bytes, { name = 'table.csv', encoding = 'utf-8' } = {}) {
  writeFileSync(path.join(folder, name), bytes);
  return readRows(await readSheets(path.join(folder, name), encoding), models);
}

const HEADER = 'brand,name,powertrain,year,price,displacement,battery_kwh';
const BODY = '春风,450SR,petrol,2025,23800,449,\nNIU,UQi+,ebike,2024,4599,,1.152\n';
const CLEAN = `${HEADER}\n${BODY}`;
const ROWS = [
  {
    brand: '春风',
    name: '450SR',
    powertrain: 'petrol',
    year: 2025,
    suggestedPrice: 23_800,
    specs: { displacement: 449 },
  },
  {
    brand: 'NIU',
    name: 'UQi+',
    powertrain: 'ebike',
    year: 2024,
    suggestedPrice: 4599,
    specs: { batteryKwh: 1.152 },
  },
];

test.each(
  Object.entries({
    'a clean file': CLEAN,
    'a BOM': `\ufeff${CLEAN}`,
    CRLF: CLEAN.replaceAll('\n', '\r\n'),
    semicolons: CLEAN.replaceAll(',', ';'),
    tabs: CLEAN.replaceAll(',', '\t'),
    'quoted cells between semicolons': CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ';'),
    'header case and spaces': ` Brand , NAME,Power train,Year,Price (CNY),Displacement,Battery kWh\n${BODY}`,
    'Chinese headers and values': `品牌,车型,动力类型,年款,指导价（元）,排量(cc),电池容量\n${BODY.replace('petrol', '燃油').replace('2025', '2025款').replace('ebike', '电动自行车')}`,
    'a title above the header': `2025 price list, spring\n\n${CLEAN}`,
    'empty rows': CLEAN.replaceAll('\n', '\n\n,,,,,,\n'),
    'extra columns': CLEAN.replace(/^(.+)$/gm, 'no.,$1,notes'),
    '¥23,800': CLEAN.replace('23800', '"¥23,800"'),
    '2.38万': CLEAN.replace('23800', '2.38万'),
    'units, and 0 for unknown': CLEAN.replace('449', '449 cc').replace('4599,', '4599,0'),
    'a row and the header twice': CLEAN + CLEAN,
  }),
)('%s gives the right rows', async (_, text) => {
  expect(await read(text)).toEqual(ROWS);
});

test('a workbook gives the right rows, from whichever sheet has the header', async () => {
  const cells = CLEAN.trim()
    .split('\n')
    .map(line => line.split(',').map(cell => (cell === '' ? null : Number(cell) || cell)));
  const workbook = writeWorkbook([
    { sheet: 'Notes', data: [['Read me']] },
    { sheet: 'Models', data: [['Price list'], [null], ...cells] },
  ]);
  expect(
    await read(Buffer.from(await (await workbook.toBlob()).arrayBuffer()), { name: 'table.xlsx' }),
  ).toEqual(ROWS);
});

test('another encoding is read when it is named, and otherwise the message names the option', async () => {
  const [before, after] = CLEAN.split('春风');
  const gbk = Buffer.concat([
    Buffer.from(before),
    Buffer.from('b4bab7e7', 'hex'),
    Buffer.from(after),
  ]);
  await expect(read(gbk)).rejects.toThrow('--encoding');
  await expect(read(gbk, { encoding: 'chinese-ish' })).rejects.toThrow('--encoding');
  expect(await read(gbk, { encoding: 'gbk' })).toEqual(ROWS);
  expect(await read(Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), { encoding: 'utf-16' })).toEqual(
    ROWS,
  );
});

test('every bad row is named with its line, column and cause', async () => {
  const bad = [
    'A,,petrol,2025,1000,,',
    'A,"Two\nlines",diesel,2025,1000,,',
    'A,C,petrol,3019,3万多,,',
    'A,D,petrol,2025,1000,50 hp,',
    'A,E,petrol,2025,¥23,800,,',
    '春风,450 sr,petrol,2025,1,,',
  ];
  const { message } = await read(`Title\n${CLEAN}${bad.join('\n')}`).catch(error => error);
  expect(message.split('\n')).toEqual(
    [
      'Line 5, column name: This is needed',
      'Line 6, column powertrain: "diesel": Use one of petrol',
      'Line 8, column year: "3019": It must be at most',
      'Line 8, column price: "3万多": That is only a rough figure',
      'Line 9, column displacement: "50 hp"',
      'Line 10, column 8: It has more cells',
      'Line 11: It repeats line 3',
      'Nothing was imported',
    ].map(start => expect.stringContaining(start)),
  );
});

test.each([
  [CLEAN.replace('price', 'cost'), 'lacks these columns: price'],
  [CLEAN.replace('price', '指导价(万元)'), 'is in a unit'],
  [CLEAN.replace('displacement', '价格'), 'two columns for price'],
  [HEADER, 'no rows'],
  ['', 'lacks these columns: brand, name'],
])('a table that cannot be trusted is refused: %#', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});
