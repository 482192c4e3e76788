import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import type { GroupRide } from '../../../domain/community/groupRide';
import { useAccessProblem, useOwner } from '../../hooks/accounts/useSession';
import { usePhase, useSeat } from '../../hooks/community/useGroupRides';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import { Button, Inline } from '../ui';

export function SeatButtons({ ride }: { ride: GroupRide }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const uid = useOwner();
  const phase = usePhase(ride);
  const { start, pending } = useSeat(ride.id);
  const unverified = useAccessProblem('verified') === 'verificationNeeded';

  if (!ride.joinedIds.includes(uid))
    return (
      <Button
        label={t(phase === 'open' ? 'groupRides.join' : `groupRides.phases.${phase}`)}
        disabled={phase !== 'open'}
        busy={pending}
        onPress={() => (unverified ? go.navigate('VerifyEmail') : start(true))}
      />
    );

  const leave = (): void =>
    askFirst({
      title: t('groupRides.leaveQuestion'),
      text: t('groupRides.leaveText'),
      action: t('groupRides.leave'),
      destructive: true,
      onConfirm: () => start(false),
    });
  return (
    <Inline>
      {ride.organiserId !== uid && (
        <Button look="outline" label={t('groupRides.leave')} disabled={pending} onPress={leave} />
      )}
      <Button
        grow
        icon={MessageCircle}
        label={t('groupRides.chat')}
        busy={pending}
        onPress={() => go.navigate('GroupRideChat', { eventId: ride.id })}
      />
    </Inline>
  );
}
