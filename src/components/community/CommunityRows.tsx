import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useAsRider } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../ui';

export function CommunityRows(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const asRider = useAsRider();
  return (
    <>
      <Row
        icon={CalendarDays}
        label={t('groupRides.mine')}
        onPress={() => go.navigate('JoinedRides')}
      />
      <Row
        icon={IdCard}
        label={t('community.rider.mine')}
        onPress={() => asRider(uid => go.navigate('Rider', { uid }))}
      />
    </>
  );
}

export function GroupRidesRow(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Row
      icon={CalendarDays}
      label={t('groupRides.title')}
      detail={t('groupRides.pitch')}
      onPress={() => go.navigate('GroupRides')}
    />
  );
}

export function BlockedRidersRow(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Row icon={Ban} label={t('safety.list.title')} onPress={() => go.navigate('BlockedRiders')} />
  );
}
