import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { isComing, type GroupRide } from '../../../domain/community/groupRide';
import { nameIn } from '../../../domain/core/language';
import { cityName } from '../../../domain/places/cities';
import { Seats } from '../../components/community/GroupRideCard';
import { MeetingPlace } from '../../components/community/MeetingPlace';
import { RideRoster } from '../../components/community/RideRoster';
import { rideView } from '../../components/community/rideView';
import { SeatButtons } from '../../components/community/SeatButtons';
import { StepButtons } from '../../components/steps/StepButtons';
import {
  Column,
  IconButton,
  LoadedScreen,
  Note,
  Row,
  RowGroup,
  Screen,
  Txt,
} from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useKnownCircle, useOpenCircle } from '../../hooks/community/useCircles';
import { useGroupRide, usePhase } from '../../hooks/community/useGroupRides';
import { useOpenSteps } from '../../hooks/steps/useSteps';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';

function Summary({ ride }: { ride: GroupRide }): ReactNode {
  const { t, language } = useLocale();
  const openCircle = useOpenCircle();
  const group = useKnownCircle(ride.circleId).data;
  return (
    <Column gap="md">
      <Txt kind="heading" role="heading">
        {ride.title}
      </Txt>
      <Seats ride={ride} />
      {ride.status === 'cancelled' && (
        <Note tone="caution" text={ride.timeline.at(-1)?.reason ?? t('groupRides.abandoned')} />
      )}
      <RowGroup>
        <Row
          icon={CalendarDays}
          label={showTime(ride.startAt, 'moment')}
          detail={showTime(ride.startAt, 'weekday')}
        />
        <Row icon={MapPin} label={ride.meetName} detail={cityName(language, ride.city)} />
        {group && (
          <Row
            icon={UsersRound}
            label={nameIn(language, group)}
            onPress={() => openCircle(group)}
          />
        )}
      </RowGroup>
      {ride.notes !== '' && (
        <Txt kind="prose" selectable>
          {ride.notes}
        </Txt>
      )}
    </Column>
  );
}

function GroupRidePage({ ride }: { ride: GroupRide }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const share = useShare();
  const organising = useOwner() === ride.organiserId;
  const coming = isComing(usePhase(ride));
  const steps = useOpenSteps(rideView.table, ride);
  return (
    <Screen
      title={t('groupRides.one')}
      actions={
        <>
          {organising && coming && (
            <IconButton
              icon={Pencil}
              label={t('groupRides.edit')}
              onPress={() => go.navigate('PlanRide', { eventId: ride.id })}
            />
          )}
          <IconButton
            icon={Share2}
            label={t('common.share')}
            onPress={() => share(dotted(ride.title, showTime(ride.startAt, 'moment')))}
          />
        </>
      }
      footer={<SeatButtons ride={ride} />}
    >
      <Summary ride={ride} />
      <MeetingPlace ride={ride} />
      <RideRoster ride={ride} />
      {coming && <Note text={t('groupRides.safety')} />}
      <StepButtons view={rideView} doc={ride} steps={steps} />
    </Screen>
  );
}

export function GroupRideScreen({ route }: ScreenProps<'GroupRide'>): ReactNode {
  return (
    <LoadedScreen source={useGroupRide(route.params.eventId)}>
      {ride => <GroupRidePage ride={ride} />}
    </LoadedScreen>
  );
}
