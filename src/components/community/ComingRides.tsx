import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useComingRides } from '../../hooks/community/useGroupRides';
import { useLocale } from '../../hooks/useLocale';
import type { RideFilter } from '../../services/community/groupRides';
import { PagedList } from '../ui';
import { GroupRideCard } from './GroupRideCard';

export interface ComingRidesProps {
  filter: RideFilter;
  header?: ReactNode;
  onClear?: () => void;
}

export function ComingRides({ filter, header, onClear }: ComingRidesProps): ReactNode {
  const { t } = useLocale();
  return (
    <PagedList
      source={useComingRides(filter)}
      header={header}
      empty={{
        icon: CalendarDays,
        title: t('groupRides.none'),
        text: t('groupRides.noneHint'),
        action: onClear && { label: t('common.clearFilters'), look: 'outline', onPress: onClear },
      }}
      renderItem={ride => <GroupRideCard ride={ride} />}
    />
  );
}
