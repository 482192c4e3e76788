import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isComing, type GroupRide } from '../../../domain/community/groupRide';
import { cityName } from '../../../domain/places/cities';
import { colors, panel, radii, space } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useOpenGroupRide, usePhase } from '../../hooks/community/useGroupRides';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Column, Inline, Meter, Pill, Tap, Txt } from '../ui';
import { rideView } from './rideView';

export function Seats({ ride }: { ride: GroupRide }): ReactNode {
  const { t } = useLocale();
  const phase = usePhase(ride);
  const { joinedIds, maxRiders } = ride;
  const going = joinedIds.includes(useOwner()) && isComing(phase);
  const tone = going || phase === 'underWay' ? 'accent' : rideView.tones[phase];
  return (
    <Column gap="sm">
      <Inline spread wrap>
        <Pill tone={tone} label={t(going ? 'groupRides.going' : `groupRides.phases.${phase}`)} />
        <Txt kind="fact" ink="soft">
          {t('groupRides.seats', { joined: joinedIds.length, max: maxRiders })}
        </Txt>
      </Inline>
      <Meter share={joinedIds.length / maxRiders} tone={tone} />
    </Column>
  );
}

export function GroupRideCard({ ride }: { ride: GroupRide }): ReactNode {
  const { language } = useLocale();
  return (
    <Tap onPress={useOpenGroupRide(ride)} style={styles.card}>
      <Column gap="xs" style={styles.date}>
        <Txt kind="eyebrow" ink="accent">
          {showTime(ride.startAt, 'weekday')}
        </Txt>
        <Txt kind="label">{showTime(ride.startAt, 'day')}</Txt>
        <Txt kind="fact" ink="soft">
          {showTime(ride.startAt, 'time')}
        </Txt>
      </Column>
      <Column fill gap="sm">
        <Column>
          <Txt kind="name" numberOfLines={2}>
            {ride.title}
          </Txt>
          <Txt kind="caption" ink="soft" numberOfLines={1}>
            {dotted(cityName(language, ride.city), ride.meetName)}
          </Txt>
        </Column>
        <Seats ride={ride} />
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { ...panel, flexDirection: 'row', gap: space.row, padding: space.row },
  date: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
});
