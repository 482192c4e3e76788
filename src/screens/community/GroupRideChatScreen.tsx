import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { isComing, rideThreadId, type GroupRide } from '../../../domain/community/groupRide';
import { Chat } from '../../components/chat/Chat';
import { EmptyState, LoadedScreen, Row, RowGroup, Screen } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useThread } from '../../hooks/chat/useThreads';
import { useGroupRide, usePhase } from '../../hooks/community/useGroupRides';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';

function RideChat({ ride, onOpenRide }: { ride: GroupRide; onOpenRide: () => void }): ReactNode {
  const { t } = useLocale();
  const phase = usePhase(ride);
  const when = dotted(
    !isComing(phase) && t(`groupRides.phases.${phase}`),
    showTime(ride.startAt, 'moment'),
  );
  return (
    <LoadedScreen
      title={ride.title}
      source={useThread(rideThreadId(ride.id))}
      skeleton={[64, 44, 44]}
    >
      {thread => (
        <Screen
          fixed
          title={ride.title}
          subtitle={t('community.members.count', { count: ride.joinedIds.length })}
          toolbar={
            <RowGroup>
              <Row icon={CalendarDays} label={when} detail={ride.meetName} onPress={onOpenRide} />
            </RowGroup>
          }
        >
          <Chat thread={thread} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

export function GroupRideChatScreen({
  route: { params },
}: ScreenProps<'GroupRideChat'>): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const uid = useOwner();
  const openRide = (): void => go.popTo('GroupRide', params);
  return (
    <LoadedScreen source={useGroupRide(params.eventId)} skeleton={[64, 44, 44]}>
      {ride =>
        ride.joinedIds.includes(uid) ? (
          <RideChat ride={ride} onOpenRide={openRide} />
        ) : (
          <Screen title={ride.title}>
            <EmptyState
              icon={MessageCircle}
              title={t('groupRides.chatClosed')}
              action={{ label: t('groupRides.see'), onPress: openRide }}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
