import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { GroupRideCard } from '../../components/community/GroupRideCard';
import { PagedList, Screen } from '../../components/ui';
import { useJoinedRides } from '../../hooks/community/useGroupRides';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function JoinedRidesScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen fixed title={t('groupRides.mine')}>
      <PagedList
        source={useJoinedRides()}
        empty={{
          icon: CalendarDays,
          title: t('groupRides.noneJoined'),
          text: t('groupRides.noneJoinedHint'),
          action: { label: t('groupRides.find'), onPress: () => go.popTo('GroupRides') },
        }}
        renderItem={ride => <GroupRideCard ride={ride} />}
      />
    </Screen>
  );
}
