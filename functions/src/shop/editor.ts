import { yuan } from '../../../domain/core/figures';
import {
  productContentSchema,
  productSchema,
  productTitle,
  stockFields,
  type Size,
} from '../../../domain/shop/product';
import { editor } from '../staff/editor';

/** The stock that was typed, less what has sold since the form opened. Saving it again changes nothing. */
function afterSales(typed: Size, current: readonly Size[] = []): Size {
  const { sold } = current.find(size => size.sizeId === typed.sizeId) ?? typed;
  return { ...typed, sold, stock: Math.max(0, typed.stock - (sold - typed.sold)) };
}

export const productEditor = editor({
  collection: 'products',
  titleField: 'name.zh',
  content: productContentSchema,
  doc: productSchema,
  summaryOf: product => ({
    title: productTitle(product),
    detail: [yuan(product.price), ...product.sizes.map(size => `${size.label}×${size.stock}`)].join(
      ' · ',
    ),
    photoUrl: product.photos[0],
  }),
  fieldsOf: (server, content, current) => ({
    ...content,
    ...stockFields(content.sizes.map(size => afterSales(size, current?.sizes))),
    createdAt: current?.createdAt ?? server.now(),
  }),
});
