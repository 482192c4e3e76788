import Heart from 'lucide-react-native/icons/heart';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Point } from '../../../domain/places/geo';
import type { RidingRoute } from '../../../domain/rides/route';
import { space } from '../../constants/theme';
import { useWhereAmI } from '../../hooks/places/useWhereAmI';
import {
  useNearbyRoutes,
  usePopularRoutes,
  useRoutesById,
} from '../../hooks/rides/useRidingRoutes';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { LocationNote } from '../places/LocationNote';
import { Column, EmptyState, PagedList } from '../ui';
import { RouteRow } from './RouteRow';

interface Browsing {
  /** Leads to the popular routes. */
  onBrowse: () => void;
}

const renderRoute = (route: RidingRoute): ReactNode => <RouteRow route={route} />;

export function PopularRoutes({ header }: { header?: ReactNode }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <PagedList
      source={usePopularRoutes()}
      header={header}
      empty={{
        icon: Route,
        title: t('rides.routes.empty'),
        action: { label: t('rides.record'), onPress: () => go.navigate('Recorder') },
      }}
      renderItem={renderRoute}
    />
  );
}

function RoutesAround({ centre, onBrowse }: Browsing & { centre: Point }): ReactNode {
  const { t } = useLocale();
  return (
    <PagedList
      source={useNearbyRoutes(centre)}
      empty={{
        icon: Route,
        title: t('rides.routes.noneNear'),
        action: { label: t('rides.routes.browse'), onPress: onBrowse },
      }}
      renderItem={renderRoute}
    />
  );
}

export function NearbyRoutes({ onBrowse }: Browsing): ReactNode {
  const { t } = useLocale();
  const where = useWhereAmI({ ask: true });
  if (where.position) return <RoutesAround centre={where.position} onBrowse={onBrowse} />;
  return (
    <Column style={styles.waiting}>
      <LocationNote where={where} />
      <EmptyState
        icon={LocateFixed}
        title={t(where.problem ? 'rides.routes.needPosition' : 'places.locating')}
        action={{ label: t('rides.routes.browse'), look: 'outline', onPress: onBrowse }}
      />
    </Column>
  );
}

export function SavedRoutes({ ids, onBrowse }: Browsing & { ids: readonly string[] }): ReactNode {
  const { t } = useLocale();
  return (
    <PagedList
      source={useRoutesById([...ids].reverse())}
      empty={{
        icon: Heart,
        title: t('rides.routes.noneSaved'),
        text: t('rides.routes.noneSavedHint'),
        action: { label: t('rides.routes.browse'), onPress: onBrowse },
      }}
      renderItem={renderRoute}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { paddingHorizontal: space.gutter, paddingTop: space.sm },
});
