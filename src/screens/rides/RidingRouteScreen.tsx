import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { nameIn } from '../../../domain/core/language';
import { HeartButton } from '../../components/accounts/HeartButton';
import { RouteActions } from '../../components/rides/RouteActions';
import { RouteGuide } from '../../components/rides/RouteGuide';
import { IconButton, LoadedScreen, Screen } from '../../components/ui';
import { useWhereAmI } from '../../hooks/places/useWhereAmI';
import { useRidingRoute } from '../../hooks/rides/useRidingRoutes';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';

export function RidingRouteScreen({ route: { params } }: ScreenProps<'RidingRoute'>): ReactNode {
  const { t, language } = useLocale();
  const share = useShare();
  const where = useWhereAmI({ follow: true });
  const title = t('rides.routes.one');
  return (
    <LoadedScreen title={title} source={useRidingRoute(params.routeId)}>
      {route => (
        <Screen
          title={title}
          actions={
            <>
              <HeartButton kind="route" id={route.id} />
              <IconButton
                icon={Share2}
                label={t('common.share')}
                onPress={() => share(nameIn(language, route))}
              />
            </>
          }
          footer={<RouteActions route={route} position={where.position} />}
        >
          <RouteGuide route={route} where={where} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
