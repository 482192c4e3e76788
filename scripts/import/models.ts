import { isMatch } from 'es-toolkit/compat';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import {
  brandContentSchema,
  MAX_MODELS,
  modelContentSchema,
  modelKey,
  nameKey,
} from '../../domain/catalogue/content';
import { BODY_STYLES, type Brand } from '../../domain/catalogue/model';
import { Refusal } from '../../domain/core/errors';
import { publishCatalogue, readEntries } from '../../functions/src/catalogue/publish';
import type { Backend } from '../../functions/src/core/server';
import { catalogue as chinese } from '../../src/locales/zh/catalogue';
import type { Column, Importer } from './table';
import { mergeAll } from './write';

const columns: Column[] = [
  { headers: ['brand', '品牌', '厂商'], required: true },
  { headers: ['name', '车型', '名称', '车型名称', '型号'], required: true },
  {
    headers: ['powertrain', '动力', '动力类型', '能源类型'],
    required: true,
    choices: [
      ['petrol', 'gasoline', '燃油', '汽油', '燃油车'],
      ['electric_motorcycle', '电动摩托车', '电摩'],
      ['electric_moped', '电动轻便摩托车', '电轻摩'],
      ['ebike', '电动自行车', '电自'],
    ],
  },
  { headers: ['year', '年款', '年份'], required: true },
  {
    headers: ['price', 'suggested_price', '价格', '指导价', '厂商指导价', '售价'],
    field: 'suggestedPrice',
    required: true,
    unit: /^(元|¥|cny|rmb|yuan)$/,
  },
  { headers: ['displacement', 'displacement_cc', '排量'], unit: /^(cc|ml|毫升)$/ },
  { headers: ['power_kw', '功率', '最大功率'], field: 'powerKw', unit: /^(kw|千瓦)$/ },
  {
    headers: ['weight_kg', '整备质量', '重量', '车重'],
    field: 'weightKg',
    unit: /^(kg|公斤|千克)$/,
  },
  { headers: ['seat_mm', '座高', '坐高'], field: 'seatMm', unit: /^(mm|毫米)$/ },
  { headers: ['tank_l', '油箱', '油箱容积', '油箱容量'], field: 'tankL', unit: /^(l|升)$/ },
  { headers: ['range_km', '续航', '续航里程'], field: 'rangeKm', unit: /^(km|公里)$/ },
  { headers: ['battery_kwh', '电池', '电池容量'], field: 'batteryKwh', unit: /^(kwh|度)$/ },
  { headers: ['torque_nm', '扭矩', '最大扭矩'], field: 'torqueNm', unit: /^(n[·.]?m|牛米)$/ },
  { headers: ['top_speed_kmh', '最高车速', '极速'], field: 'topSpeedKmh', unit: /^km\/?h$/ },
  { headers: ['cylinders', '气缸数', '缸数'] },
  { headers: ['style', '类型'], choices: BODY_STYLES.map(style => [style, chinese.styles[style]]) },
  {
    headers: ['abs'],
    choices: [
      [true, 'yes', 'y', '1', '有', '是', '标配'],
      [false, 'no', 'n', '0', '无', '否'],
    ],
  },
  {
    headers: ['gear_change', '变速方式'],
    field: 'transmission',
    choices: [
      ['manual', '手动', '手动挡'],
      ['semi_automatic', '自动离合'],
      ['automatic', '自动', '自动挡', 'cvt'],
    ],
  },
  { headers: ['name_en', '英文名'], field: 'nameEn' },
  { headers: ['aliases', '别名'] },
  { headers: ['brand_country', '品牌国别'], field: 'country' },
];

const isBlank = (value: unknown): boolean =>
  value === null || value === '' || (Array.isArray(value) && value.length === 0);

const schema = z
  .preprocess(
    (values: object) => ({ ...values, specs: values }),
    z.object({
      brand: brandContentSchema.shape.name,
      country: brandContentSchema.shape.country,
      ...modelContentSchema.omit({
        brandId: true,
        photoUrls: true,
        soundUrls: true,
        soundNote: true,
      }).shape,
    }),
  )
  .transform(({ brand, name, year, country, specs, ...rest }) => ({
    brand,
    name,
    year,
    ...(country && { country }),
    ...omitBy(rest, isBlank),
    specs: omitBy(specs, isBlank),
  }));
type Row = z.output<typeof schema>;

/** Finds a brand by any of its names, and plans a new one for a name that is not known. */
function brandResolver(
  { db }: Backend,
  brands: Brand[],
): { idOf: (row: Row) => string; writes: Map<string, object> } {
  const known = new Map(
    brands.flatMap(brand =>
      [...brand.aliases, brand.nameEn ?? '', brand.name].map(name => [nameKey(name), brand]),
    ),
  );
  const writes = new Map<string, object>();
  const idOf = ({ brand: name, country = '' }: Row): string => {
    const found = known.get(nameKey(name));
    const { id, ...fields } = found ?? {
      id: db.collection('brands').doc().id,
      name,
      aliases: [],
      country,
      logoUrl: null,
    };
    if (!found || found.archived) writes.set(`brands/${id}`, { ...fields, archived: false });
    known.set(nameKey(name), { id, ...fields, archived: false });
    return id;
  };
  return { idOf, writes };
}

async function save(backend: Backend, rows: Row[]): Promise<string> {
  if (rows.length > MAX_MODELS) throw new Refusal('catalogueFull', { max: MAX_MODELS });
  const { brands, models } = await readEntries(backend);
  const resolver = brandResolver(backend, brands);
  const existing = new Map(models.map(model => [modelKey(model), model]));
  const seen = new Set<string>();

  const plans = rows.map(row => {
    const fields = {
      ...omitBy(row, (_, key) => key === 'brand' || key === 'country'),
      brandId: resolver.idOf(row),
    };
    const key = modelKey({ ...row, brandId: fields.brandId });
    if (seen.has(key))
      throw new Error(
        `${row.brand} ${row.name} ${row.year} is also in the file under another name of its brand. Keep one.`,
      );
    seen.add(key);
    return { fields, current: existing.get(key) };
  });
  const added = plans.filter(plan => !plan.current).length;
  if (models.filter(model => !model.archived).length + added > MAX_MODELS)
    throw new Refusal('catalogueFull', { max: MAX_MODELS });

  const changed = plans.filter(({ fields, current }) => !current || !isMatch(current, fields));
  await mergeAll(backend, 'brands', [...resolver.writes]);
  await mergeAll(
    backend,
    'models',
    changed.map(({ fields, current }) =>
      current
        ? [`models/${current.id}`, { ...fields, specs: { ...current.specs, ...fields.specs } }]
        : [
            backend.db.collection('models').doc().path,
            {
              photoUrls: [],
              soundUrls: [],
              viewCount7d: 0,
              viewCount30d: 0,
              archived: false,
              ...fields,
            },
          ],
    ),
  );
  await publishCatalogue(backend);
  return `${added} models added, ${changed.length - added} updated, ${plans.length - changed.length} unchanged`;
}

export const models: Importer<Row> = {
  columns,
  schema,
  save,
  keyOf: row => modelKey({ ...row, brandId: nameKey(row.brand) }),
};
