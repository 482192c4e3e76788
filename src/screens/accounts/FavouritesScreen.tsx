import Heart from 'lucide-react-native/icons/heart';
import { useMemo, useState, type ReactNode } from 'react';
import type { FavouriteKind } from '../../../domain/accounts/belongings';
import { ModelRow } from '../../components/catalogue/ModelRow';
import { FavouriteListings } from '../../components/market/FavouriteListings';
import { SavedRoutes } from '../../components/rides/RouteLists';
import { LoadedScreen, PagedList, Screen, Tabs } from '../../components/ui';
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

function FavouriteRoutes({ ids }: { ids: readonly string[] }): ReactNode {
  const go = useGo();
  return <SavedRoutes ids={ids} onBrowse={() => go.navigate('RidingRoutes')} />;
}

const KINDS = {
  model: { label: 'catalogue.newBikes', List: FavouriteModels },
  listing: { label: 'market.usedBikes', List: FavouriteListings },
  route: { label: 'rides.routes.title', List: FavouriteRoutes },
} as const;

export function FavouritesScreen(): ReactNode {
  const { t } = useLocale();
  const title = t('accounts.favourites.title');
  const source = useHearted();
  const [kind, setKind] = useState<FavouriteKind>('model');
  const tabs = (Object.keys(KINDS) as FavouriteKind[]).map(value => ({
    value,
    label: t(KINDS[value].label),
  }));
  const { List } = KINDS[kind];
  return (
    <LoadedScreen title={title} source={source} skeleton={[124, 124]}>
      {favourites => (
        <Screen fixed title={title} toolbar={<Tabs tabs={tabs} value={kind} onChange={setKind} />}>
          <List ids={favourites[kind]} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
