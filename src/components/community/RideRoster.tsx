import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import type { GroupRide } from '../../../domain/community/groupRide';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useOwner } from '../../hooks/accounts/useSession';
import { useRemoveRider } from '../../hooks/community/useGroupRides';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import { Column, IconButton, Pill, Section, ShowMore } from '../ui';
import { RiderRow } from './RiderRow';

function RemoveButton({ rideId, uid }: { rideId: string; uid: string }): ReactNode {
  const { t } = useLocale();
  const { start, pending } = useRemoveRider(rideId);
  const title = t('groupRides.remove', { name: useProfile(uid).data?.displayName ?? '' });
  const ask = (): void =>
    askFirst({
      title,
      text: t('groupRides.removeText'),
      action: t('common.remove'),
      destructive: true,
      onConfirm: () => start(uid),
    });
  return <IconButton bare icon={UserRoundMinus} label={title} disabled={pending} onPress={ask} />;
}

export function RideRoster({ ride }: { ride: GroupRide }): ReactNode {
  const { t } = useLocale();
  const organising = useOwner() === ride.organiserId;
  return (
    <Section title={t('groupRides.riders')}>
      <ShowMore items={ride.joinedIds} step={10}>
        {uids => (
          <Column gap="sm">
            {uids.map(uid => (
              <RiderRow key={uid} uid={uid}>
                {uid === ride.organiserId ? (
                  <Pill tone="accent" label={t('groupRides.organiser')} />
                ) : (
                  organising && <RemoveButton rideId={ride.id} uid={uid} />
                )}
              </RiderRow>
            ))}
          </Column>
        )}
      </ShowMore>
    </Section>
  );
}
