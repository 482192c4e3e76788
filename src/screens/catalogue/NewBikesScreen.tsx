import Calculator from 'lucide-react-native/icons/calculator';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Motorbike from 'lucide-react-native/icons/motorbike';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useCallback, useState, type ReactNode } from 'react';
import { BRAND_ORIGINS, brandRanges, type BrandOrigin } from '../../../domain/catalogue/catalogue';
import { yuan } from '../../../domain/core/figures';
import { BrandRow } from '../../components/catalogue/BrandRow';
import { PagedList, Screen, Tabs, TileGrid } from '../../components/ui';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useCompareList } from '../../hooks/catalogue/useCompare';
import { useDerived } from '../../hooks/data/useLoad';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { MERCHANT_ICONS } from '../../components/merchants/views';

export function NewBikesScreen(): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const [origin, setOrigin] = useState<BrandOrigin>('all');
  const brands = useDerived(
    useCatalogue(),
    useCallback(catalogue => brandRanges(catalogue, origin, language), [origin, language]),
  );

  const tools = [
    {
      icon: SlidersHorizontal,
      label: t('catalogue.finder.title'),
      onPress: () => go.navigate('Finder'),
    },
    {
      icon: TrendingUp,
      label: t('catalogue.ranking.title'),
      onPress: () => go.navigate('Ranking'),
    },
    {
      icon: GitCompareArrows,
      label: t('catalogue.compare.title'),
      count: useCompareList().modelIds.length,
      onPress: () => go.navigate('Compare'),
    },
    {
      icon: Calculator,
      label: t('catalogue.calculator.title'),
      onPress: () => go.navigate('Calculator'),
    },
    {
      icon: MERCHANT_ICONS.dealer,
      label: t('merchants.tiles.dealer'),
      onPress: () => go.navigate('Dealers'),
    },
  ];

  return (
    <Screen
      fixed
      title={t('catalogue.newBikes')}
      subtitle={brands.data && t('catalogue.brandCount', { count: brands.data.length })}
    >
      <PagedList
        source={brands}
        skeleton={[62, 62, 62, 62, 62]}
        header={
          <>
            <TileGrid tiles={tools} />
            <Tabs
              tabs={BRAND_ORIGINS.map(value => ({ value, label: t(`catalogue.origins.${value}`) }))}
              value={origin}
              onChange={setOrigin}
            />
          </>
        }
        empty={{
          icon: Motorbike,
          title: t('catalogue.empty'),
          text: t('catalogue.emptyHint'),
          action: { label: t('common.refresh'), onPress: () => void brands.reload() },
        }}
        renderItem={brand => (
          <BrandRow
            brand={brand}
            detail={dotted(
              t('catalogue.modelCount', { count: brand.count }),
              t('catalogue.fromPrice', { price: yuan(brand.fromPrice) }),
            )}
          />
        )}
      />
    </Screen>
  );
}
