import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { modelTitle } from '../../../domain/catalogue/published';
import { ListingRow } from '../../components/market/ListingRow';
import { PagedList, Screen } from '../../components/ui';
import { useModelCard } from '../../hooks/catalogue/useCatalogue';
import { useListingsOf } from '../../hooks/market/useBrowsing';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

export function ModelListingsScreen({ route }: ScreenProps<'ModelListings'>): ReactNode {
  const { modelId } = route.params;
  const { t, language } = useLocale();
  const go = useGo();
  const model = useModelCard(modelId);
  return (
    <Screen fixed title={t('market.ofModel')} subtitle={model && modelTitle(language, model)}>
      <PagedList
        source={useListingsOf({ field: 'modelId', ids: [modelId] })}
        empty={{
          icon: Tag,
          title: t('market.noneOfModel'),
          action: { label: t('market.browse'), onPress: () => go.popTo('Market') },
        }}
        renderItem={listing => <ListingRow listing={listing} />}
      />
    </Screen>
  );
}
