import { useState, type ReactNode } from 'react';
import { NearbyRoutes, PopularRoutes, SavedRoutes } from '../../components/rides/RouteLists';
import { Loaded, Screen, Tabs } from '../../components/ui';
import { useHearted } from '../../hooks/accounts/useFavourites';
import { useAsRider } from '../../hooks/accounts/useSession';
import { useLocale } from '../../hooks/useLocale';

const LISTS = ['popular', 'nearby', 'saved'] as const;

export function RidingRoutesScreen(): ReactNode {
  const { t } = useLocale();
  const asRider = useAsRider();
  const hearted = useHearted();
  const [list, setList] = useState<(typeof LISTS)[number]>('popular');
  const browse = (): void => setList('popular');
  return (
    <Screen
      fixed
      title={t('rides.routes.title')}
      toolbar={
        <Tabs
          tabs={LISTS.map(value => ({ value, label: t(`rides.routes.${value}`) }))}
          value={list}
          onChange={chosen =>
            chosen === 'saved' ? asRider(() => setList(chosen)) : setList(chosen)
          }
        />
      }
    >
      {list === 'popular' && <PopularRoutes />}
      {list === 'nearby' && <NearbyRoutes onBrowse={browse} />}
      {list === 'saved' && (
        <Loaded source={hearted}>
          {({ route }) => <SavedRoutes ids={route} onBrowse={browse} />}
        </Loaded>
      )}
    </Screen>
  );
}
