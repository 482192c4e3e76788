import { randomUUID } from 'expo-crypto';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {
  GEAR_CATEGORIES,
  MAX_PRODUCT_PHOTOS,
  MAX_SIZES,
  productContentSchema,
} from '../../../../domain/shop/product';
import { NO_TEXT, type EntryDescription } from './description';

const blankSize = (sizeId: string): object => ({ sizeId, label: '', stock: '', sold: 0 });

export const product: EntryDescription = {
  icon: ShoppingBag,
  schema: productContentSchema,
  blank: {
    photos: [],
    brand: NO_TEXT,
    name: NO_TEXT,
    category: '',
    price: '',
    description: NO_TEXT,
    certification: NO_TEXT,
    sizes: [blankSize('first')],
  },
  fields: t => [
    { type: 'photos', name: 'photos', label: t('media.photos'), max: MAX_PRODUCT_PHOTOS },
    { type: 'bilingual', name: 'brand', label: t('staff.fields.brand') },
    { type: 'bilingual', name: 'name', label: t('staff.fields.name') },
    {
      type: 'choice',
      name: 'category',
      label: t('shop.editor.category'),
      options: GEAR_CATEGORIES.map(value => ({ value, label: t(`shop.categories.${value}`) })),
    },
    { type: 'money', name: 'price', label: t('shop.editor.price') },
    {
      type: 'list',
      name: 'sizes',
      label: t('shop.size'),
      max: MAX_SIZES,
      newItem: () => blankSize(randomUUID()),
      fields: [
        {
          type: 'text',
          name: 'label',
          label: t('shop.editor.label'),
          hint: t('shop.editor.labelHint'),
        },
        {
          type: 'figure',
          name: 'stock',
          label: t('shop.editor.stock'),
          hint: t('shop.editor.stockHint'),
        },
      ],
    },
    {
      type: 'bilingual',
      name: 'certification',
      label: t('shop.certification'),
      hint: t('shop.editor.certificationHint'),
    },
    {
      type: 'bilingual',
      name: 'description',
      label: t('staff.fields.description'),
      multiline: true,
    },
  ],
};
