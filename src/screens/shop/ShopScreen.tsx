import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { textIn } from '../../../domain/input/bilingual';
import { GEAR_CATEGORIES } from '../../../domain/shop/product';
import { PictureTile } from '../../components/media/PictureTile';
import { CartButton } from '../../components/shop/CartButton';
import { PromisePills } from '../../components/shop/Promises';
import { Column, IconButton, Inline, PagedList, Screen, SortChip, Tabs } from '../../components/ui';
import { useAisle, useOpenProduct } from '../../hooks/shop/useProducts';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';

const AISLES = ['all', ...GEAR_CATEGORIES] as const;
const SORTS = ['newest', 'cheapest', 'dearest'] as const;

export function ShopScreen(): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const open = useOpenProduct();
  const [category, setCategory] = useState<(typeof AISLES)[number]>('all');
  const [sort, setSort] = useState<(typeof SORTS)[number]>('newest');
  const products = useAisle({ category, sort });
  return (
    <Screen
      fixed
      title={t('shop.title')}
      actions={
        <>
          <IconButton
            icon={Package}
            label={t('orders.title')}
            onPress={() => go.navigate('GearOrders')}
          />
          <CartButton />
        </>
      }
      toolbar={
        <Tabs
          tabs={AISLES.map(value => ({ value, label: t(`shop.categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
      }
    >
      <PagedList
        key={category}
        columns={2}
        source={products}
        skeleton={[200, 200, 200]}
        header={
          <Inline>
            <Column fill>
              <PromisePills />
            </Column>
            <SortChip
              options={SORTS.map(value => ({ value, label: t(`shop.sorts.${value}`) }))}
              value={sort}
              onChange={setSort}
            />
          </Inline>
        }
        empty={{
          icon: ShoppingBag,
          title: t('shop.empty'),
          text: t('shop.emptyHint'),
          action:
            category === 'all'
              ? {
                  label: t('common.refresh'),
                  look: 'outline',
                  onPress: () => void products.reload(),
                }
              : { label: t('common.seeAll'), onPress: () => setCategory('all') },
        }}
        renderItem={product => (
          <PictureTile
            fluid
            photoUrl={product.photos[0]}
            title={textIn(language, product.name)}
            fact={dotted(product.stock === 0 && t('shop.soldOut'), textIn(language, product.brand))}
            price={yuan(product.price)}
            onPress={() => open(product)}
          />
        )}
      />
    </Screen>
  );
}
