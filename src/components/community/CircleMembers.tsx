import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import type { Circle } from '../../../domain/community/circle';
import { useMembers } from '../../hooks/community/useCircles';
import { useUnblocked } from '../../hooks/community/useSafety';
import { useLocale } from '../../hooks/useLocale';
import { PagedList, Pill } from '../ui';
import { RiderRow } from './RiderRow';

export function CircleMembers({
  circle,
  header,
}: {
  circle: Circle;
  header: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  return (
    <PagedList
      source={useUnblocked(useMembers(circle.id), 'userId')}
      header={header}
      skeleton={[60, 60, 60]}
      empty={{
        icon: UsersRound,
        title: t('community.members.none'),
        text: t('community.members.noneHint'),
      }}
      renderItem={({ userId }) => (
        <RiderRow uid={userId}>
          {userId === circle.founderId && (
            <Pill tone="accent" label={t('community.groups.founder')} />
          )}
        </RiderRow>
      )}
    />
  );
}
