import { isNil, omitBy } from 'es-toolkit';
import { openCatalogue } from '../../../domain/catalogue/catalogue';
import {
  brandContentSchema,
  MAX_MODELS,
  modelContentSchema,
  modelKey,
  nameKey,
  UNKNOWN_SPECS,
} from '../../../domain/catalogue/content';
import { brandSchema, modelSchema, type Brand, type Model } from '../../../domain/catalogue/model';
import { searchCatalogue } from '../../../domain/catalogue/search';
import { Refusal } from '../../../domain/core/errors';
import { yuan } from '../../../domain/core/figures';
import { bothNames } from '../../../domain/core/language';
import { editor } from '../staff/editor';
import { openPublished, readPublished, withEntries } from './publish';

function typedNames({ nameEn, aliases }: Brand | Model): object {
  return { nameEn: nameEn ?? '', aliases: aliases.join(', ') };
}

export const brandEditor = editor({
  collection: 'brands',
  titleField: 'name',
  content: brandContentSchema,
  doc: brandSchema,
  summaryOf: brand => ({ title: bothNames(brand), detail: brand.country, photoUrl: brand.logoUrl }),
  contentOf: brand => ({ ...brand, ...typedNames(brand) }),
  fieldsOf: (_, content) => content,
  search: async (server, query) =>
    searchCatalogue(openCatalogue(await readPublished(server)), query).brands.map(
      brand => brand.id,
    ),
  async alongside(server, transaction, brand) {
    const { whole, replace } = await openPublished(server, transaction);
    if (brand.archived && whole.models.some(([, brandId]) => brandId === brand.id))
      throw new Refusal('brandInUse');
    if (
      whole.brands.some(
        other => other.id !== brand.id && nameKey(other.name) === nameKey(brand.name),
      )
    )
      throw new Refusal('alreadyListed');
    replace(withEntries(whole, { brands: [brand] }));
  },
});

export const modelEditor = editor({
  collection: 'models',
  titleField: 'name',
  content: modelContentSchema,
  doc: modelSchema,
  summaryOf: model => ({
    title: bothNames(model),
    detail: `${model.year} · ${yuan(model.suggestedPrice)}`,
    photoUrl: model.photoUrls[0] ?? null,
  }),
  contentOf: model => ({
    ...model,
    ...typedNames(model),
    specs: { ...UNKNOWN_SPECS, ...model.specs },
    soundNote: model.soundNote ?? { zh: '', en: '' },
  }),
  fieldsOf: (_, content) => ({ ...content, specs: omitBy(content.specs, isNil) }),
  search: async (server, query) =>
    searchCatalogue(openCatalogue(await readPublished(server)), query).models.map(
      model => model.id,
    ),
  async alongside(server, transaction, model) {
    const { whole, replace } = await openPublished(server, transaction);
    if (!model.archived) {
      const others = whole.models.filter(([id]) => id !== model.id);
      if (!whole.brands.some(brand => brand.id === model.brandId))
        throw new Refusal('brandArchived');
      if (others.length >= MAX_MODELS) throw new Refusal('catalogueFull', { max: MAX_MODELS });
      if (
        others.some(
          ([, brandId, name, , , year]) => modelKey({ brandId, name, year }) === modelKey(model),
        )
      )
        throw new Refusal('alreadyListed');
    }
    replace(withEntries(whole, { models: [model] }));
  },
});
