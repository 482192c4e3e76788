import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { RideRow } from '../../components/rides/RideRow';
import { TotalsCard } from '../../components/rides/TotalsCard';
import { PagedList, Screen } from '../../components/ui';
import { useMyRides } from '../../hooks/rides/useRides';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function MyRidesScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen fixed title={t('rides.mine.title')} subtitle={t('rides.mine.private')}>
      <PagedList
        source={useMyRides()}
        header={<TotalsCard />}
        empty={{
          icon: Navigation,
          title: t('rides.mine.empty'),
          text: t('rides.recorder.hint'),
          action: {
            label: t('rides.mine.first'),
            onPress: () => go.navigate('Recorder', undefined, { pop: true }),
          },
        }}
        renderItem={ride => <RideRow ride={ride} />}
      />
    </Screen>
  );
}
