import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import type { Profile } from '../../../domain/accounts/profile';
import { ProfileCard } from '../../components/accounts/IdentityCard';
import { PostFeed } from '../../components/community/PostFeed';
import { RiderSummary } from '../../components/community/RiderSummary';
import { SafetyButton } from '../../components/community/SafetyButton';
import { UnlessBlocked } from '../../components/community/UnlessBlocked';
import { WriteButton } from '../../components/community/WriteButton';
import { LoadedScreen, Screen } from '../../components/ui';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useOwner } from '../../hooks/accounts/useSession';
import { useHasBlocked } from '../../hooks/community/useSafety';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function RiderPage({ rider }: { rider: Profile }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const own = useOwner() === rider.id;
  const blocked = useHasBlocked(rider.id);
  const browse = {
    label: t('community.browse'),
    onPress: () => go.navigate('Circles', { tab: 'circles' }),
  };
  return (
    <Screen
      fixed={!blocked}
      title={t(own ? 'community.rider.mine' : 'community.rider.title')}
      actions={
        own ? (
          <WriteButton />
        ) : (
          <SafetyButton tiled type="rider" id={rider.id} authorId={rider.id} />
        )
      }
    >
      {blocked && <ProfileCard profile={rider} />}
      <UnlessBlocked uid={rider.id}>
        <PostFeed
          filter={{ userId: rider.id }}
          header={<RiderSummary rider={rider} />}
          empty={{
            icon: MessageSquareText,
            title: t('community.posts.none'),
            action: own ? browse : undefined,
          }}
        />
      </UnlessBlocked>
    </Screen>
  );
}

export function RiderScreen({ route }: ScreenProps<'Rider'>): ReactNode {
  return (
    <LoadedScreen source={useProfile(route.params.uid)}>
      {rider => <RiderPage rider={rider} />}
    </LoadedScreen>
  );
}
