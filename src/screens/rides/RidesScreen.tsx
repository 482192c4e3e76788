import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { RecordButton } from '../../components/rides/RecordButton';
import { PopularRoutes } from '../../components/rides/RouteLists';
import { TotalsCard } from '../../components/rides/TotalsCard';
import { Screen, Section, TileGrid } from '../../components/ui';
import { useHasAccess } from '../../hooks/accounts/useSession';
import { useUnsentRides } from '../../hooks/rides/useRides';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function RidesScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const signedIn = useHasAccess('rider');
  const tiles = [
    { icon: CalendarDays, label: t('groupRides.title'), onPress: () => go.navigate('GroupRides') },
    { icon: Route, label: t('rides.routes.title'), onPress: () => go.navigate('RidingRoutes') },
    { icon: Trophy, label: t('rides.board.title'), onPress: () => go.navigate('Leaderboard') },
    {
      icon: History,
      label: t('rides.mine.title'),
      count: useUnsentRides().length,
      onPress: () => go.navigate('MyRides'),
    },
  ];
  return (
    <Screen fixed title={t('rides.title')} footer={<RecordButton />}>
      <PopularRoutes
        header={
          <>
            {signedIn && <TotalsCard />}
            <TileGrid tiles={tiles} />
            <Section eyebrow={t('rides.routes.eyebrow')} title={t('rides.routes.popularTitle')}>
              {null}
            </Section>
          </>
        }
      />
    </Screen>
  );
}
