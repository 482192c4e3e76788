import { chunk } from 'es-toolkit/array/chunk';
import type { TFunction } from 'i18next';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Tag from 'lucide-react-native/icons/tag';
import {
  brandContentSchema,
  MAX_MODEL_PHOTOS,
  MAX_MODEL_SOUNDS,
  modelContentSchema,
  UNKNOWN_SPECS,
} from '../../../../domain/catalogue/content';
import { BODY_STYLES, POWERTRAINS, TRANSMISSIONS } from '../../../../domain/catalogue/model';
import { UNITS } from '../../../utils/specText';
import { BrandField } from './BrandField';
import { NO_TEXT, type EntryDescription, type FieldDescription } from './description';

const NO_NAMES = { name: '', nameEn: '', aliases: '' };

export function nameFields(t: TFunction): FieldDescription[] {
  const label = t('staff.fields.name');
  return [
    { type: 'text', name: 'name', label },
    {
      type: 'text',
      name: 'nameEn',
      label: t('staff.editor.inEnglish', { label }),
      hint: t('common.optional'),
    },
  ];
}

const aliases = (t: TFunction): FieldDescription => ({
  type: 'text',
  name: 'aliases',
  label: t('staff.fields.aliases'),
  hint: t('staff.fields.aliasesHint'),
});

export const brand: EntryDescription = {
  icon: Tag,
  schema: brandContentSchema,
  blank: { ...NO_NAMES, country: 'CN', logoUrl: null },
  fields: t => [
    { type: 'photos', name: 'logoUrl', label: t('staff.fields.logo'), max: 1 },
    ...nameFields(t),
    aliases(t),
    {
      type: 'text',
      name: 'country',
      label: t('staff.fields.country'),
      hint: t('staff.fields.countryHint'),
    },
  ],
};

export const model: EntryDescription = {
  icon: Motorbike,
  schema: modelContentSchema,
  blank: {
    ...NO_NAMES,
    brandId: '',
    powertrain: 'petrol',
    year: '',
    suggestedPrice: '',
    specs: UNKNOWN_SPECS,
    photoUrls: [],
    soundUrls: [],
    soundNote: NO_TEXT,
  },
  fields(t) {
    const unknown = { value: null, label: t('staff.fields.unknown') };
    const figures = (Object.keys(UNITS) as (keyof typeof UNITS)[]).map((key): FieldDescription => ({
      type: 'figure',
      name: `specs.${key}`,
      label: t(`catalogue.specs.${key}`),
      unit: UNITS[key].trim(),
    }));
    return [
      { type: 'photos', name: 'photoUrls', label: t('media.photos'), max: MAX_MODEL_PHOTOS },
      { type: 'own', name: 'brandId', label: t('staff.fields.brand'), Field: BrandField },
      ...nameFields(t),
      aliases(t),
      [
        { type: 'figure', name: 'year', label: t('common.year') },
        { type: 'money', name: 'suggestedPrice', label: t('catalogue.specs.suggestedPrice') },
      ],
      {
        type: 'choice',
        name: 'powertrain',
        label: t('catalogue.specs.powertrain'),
        options: POWERTRAINS.map(value => ({ value, label: t(`catalogue.powertrains.${value}`) })),
      },
      {
        type: 'choice',
        name: 'specs.style',
        label: t('catalogue.specs.style'),
        options: [
          ...BODY_STYLES.map(value => ({ value, label: t(`catalogue.styles.${value}`) })),
          unknown,
        ],
      },
      ...chunk(figures, 2),
      {
        type: 'choice',
        name: 'specs.abs',
        label: t('catalogue.specs.abs'),
        options: [
          { value: true, label: t('catalogue.fitted') },
          { value: false, label: t('catalogue.notFitted') },
          unknown,
        ],
      },
      {
        type: 'choice',
        name: 'specs.transmission',
        label: t('catalogue.specs.transmission'),
        options: [
          ...TRANSMISSIONS.map(value => ({ value, label: t(`catalogue.transmissions.${value}`) })),
          unknown,
        ],
      },
      { type: 'audio', name: 'soundUrls', label: t('staff.fields.sounds'), max: MAX_MODEL_SOUNDS },
      { type: 'bilingual', name: 'soundNote', label: t('staff.fields.soundNote') },
    ];
  },
};
