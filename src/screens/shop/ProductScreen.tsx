import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { textIn } from '../../../domain/input/bilingual';
import { productTitle, type Product } from '../../../domain/shop/product';
import { Gallery } from '../../components/media/Gallery';
import { CartButton } from '../../components/shop/CartButton';
import { PromisePills, PromiseRows } from '../../components/shop/Promises';
import { PurchaseButtons } from '../../components/shop/PurchaseButtons';
import { SizePicker } from '../../components/shop/SizePicker';
import {
  Column,
  IconButton,
  LoadedScreen,
  Row,
  RowGroup,
  Screen,
  Section,
  Txt,
} from '../../components/ui';
import { useProduct } from '../../hooks/shop/useProducts';
import { usePurchase } from '../../hooks/shop/usePurchase';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';
import { dotted } from '../../utils/text';

function ProductPage({ product }: { product: Product }): ReactNode {
  const { t, language } = useLocale();
  const share = useShare();
  const purchase = usePurchase(product);
  const title = productTitle(product)[language];
  const certification = textIn(language, product.certification);
  return (
    <Screen
      heading={
        <Txt kind="name" numberOfLines={1}>
          {t(`shop.categories.${product.category}`)}
        </Txt>
      }
      actions={
        <>
          <IconButton
            icon={Share2}
            label={t('common.share')}
            onPress={() => share(dotted(title, yuan(product.price)))}
          />
          <CartButton />
        </>
      }
      footer={<PurchaseButtons {...purchase} />}
    >
      <Gallery urls={product.photos} />
      <Column gap="xs">
        <Txt kind="eyebrow" ink="accent">
          {textIn(language, product.brand)}
        </Txt>
        <Txt kind="title" role="heading">
          {textIn(language, product.name)}
        </Txt>
        <Txt kind="total">{yuan(product.price)}</Txt>
        <PromisePills />
      </Column>
      {!product.archived && product.stock > 0 && <SizePicker {...purchase} />}
      <Section title={t('shop.about')}>
        <Txt selectable kind="prose" ink="soft">
          {textIn(language, product.description)}
        </Txt>
        {certification !== '' && (
          <RowGroup>
            <Row icon={BadgeCheck} label={t('shop.certification')} detail={certification} />
          </RowGroup>
        )}
      </Section>
      <PromiseRows />
    </Screen>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  return (
    <LoadedScreen source={useProduct(route.params.productId)}>
      {product => <ProductPage product={product} />}
    </LoadedScreen>
  );
}
