import type { ReactNode } from 'react';
import type { Circle } from '../../../domain/community/circle';
import type { GroupRide } from '../../../domain/community/groupRide';
import { MINUTE } from '../../../domain/core/time';
import { PlanFields } from '../../components/community/PlanFields';
import { LoadedScreen, Screen, SubmitButton } from '../../components/ui';
import { useKnownCircle } from '../../hooks/community/useCircles';
import { useGroupRide, useRidePlanForm } from '../../hooks/community/useGroupRides';
import { atHand, both } from '../../hooks/data/useLoad';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';

function PlanForm({ ride, group }: { ride: GroupRide | null; group: Circle | null }): ReactNode {
  const { t } = useLocale();
  const now = useNow(MINUTE);
  const form = useRidePlanForm(ride, group, now);
  return (
    <Screen
      title={t(ride ? 'groupRides.edit' : 'groupRides.organise')}
      subtitle={ride ? t('groupRides.editHint') : group?.name}
      footer={<SubmitButton form={form} label={t(ride ? 'common.save' : 'common.publish')} />}
    >
      <PlanFields form={form} now={now} />
    </Screen>
  );
}

export function PlanRideScreen({ route }: ScreenProps<'PlanRide'>): ReactNode {
  const { eventId = '', circleId } = route.params ?? {};
  const planned = useGroupRide(eventId, eventId !== '');
  const source = both<GroupRide | null, Circle | null>(
    eventId ? planned : atHand(null),
    useKnownCircle(circleId),
  );
  return (
    <LoadedScreen source={source}>
      {([ride, group]) => <PlanForm ride={ride} group={group} />}
    </LoadedScreen>
  );
}
