import Heart from 'lucide-react-native/icons/heart';
import { useMemo, type ReactNode } from 'react';
import { ModelRow } from '../../components/catalogue/ModelRow';
import { LoadedScreen, PagedList, Screen } from '../../components/ui';
import { useHearted } from '../../hooks/accounts/useFavourites';
import { useModelCards } from '../../hooks/catalogue/useCatalogue';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

function FavouriteModels({ ids }: { ids: readonly string[] }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const models = useModelCards(useMemo(() => [...ids].reverse(), [ids]));
  return (
    <PagedList
      source={models}
      empty={{
        icon: Heart,
        title: t('accounts.favourites.empty'),
        text: t('accounts.favourites.emptyHint'),
        action: { label: t('catalogue.browse'), onPress: () => go.navigate('NewBikes') },
      }}
      renderItem={model => <ModelRow model={model} />}
    />
  );
}

export function FavouritesScreen(): ReactNode {
  const { t } = useLocale();
  const title = t('accounts.favourites.title');
  const source = useHearted();
  return (
    <LoadedScreen title={title} source={source} skeleton={[124, 124]}>
      {favourites => (
        <Screen fixed title={title}>
          <FavouriteModels ids={favourites.model} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
