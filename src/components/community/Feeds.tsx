import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { nameIn } from '../../../domain/core/language';
import { space } from '../../constants/theme';
import { useJoinedCircles, useJoinedIds, useOpenCircle } from '../../hooks/community/useCircles';
import { useLocale } from '../../hooks/useLocale';
import { PagedList, Rail, RowGroup, Tap, Txt } from '../ui';
import { CircleFace } from './CircleRow';
import { GroupRidesRow } from './CommunityRows';
import { PostFeed } from './PostFeed';

export interface FeedProps {
  onBrowse: () => void;
}

function JoinedRail(): ReactNode {
  const { language } = useLocale();
  const open = useOpenCircle();
  return (
    <Rail>
      {useJoinedCircles().map(circle => (
        <Tap key={circle.id} onPress={() => open(circle)} style={styles.tile}>
          <CircleFace circle={circle} size={56} />
          <Txt kind="tag" centered numberOfLines={2}>
            {nameIn(language, circle)}
          </Txt>
        </Tap>
      ))}
    </Rail>
  );
}

export function LatestFeed({ onBrowse }: FeedProps): ReactNode {
  const { t } = useLocale();
  return (
    <PostFeed
      filter={{}}
      header={
        <RowGroup>
          <GroupRidesRow />
        </RowGroup>
      }
      empty={{
        icon: MessageSquareText,
        title: t('community.posts.none'),
        text: t('community.posts.noneHint'),
        action: { label: t('community.browse'), onPress: onBrowse },
      }}
    />
  );
}

export function JoinedFeed({ onBrowse }: FeedProps): ReactNode {
  const { t } = useLocale();
  const { data: circleIds, ...waiting } = useJoinedIds();
  const empty = {
    icon: UsersRound,
    title: t(circleIds?.length ? 'community.posts.none' : 'community.noneJoined'),
    text: t('community.noneJoinedHint'),
    action: { label: t('community.browse'), onPress: onBrowse },
  };
  if (!circleIds)
    return (
      <PagedList source={{ ...waiting, data: undefined }} empty={empty} renderItem={() => null} />
    );
  return (
    <PostFeed
      filter={{ circleIds }}
      header={circleIds.length > 0 && <JoinedRail />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({ tile: { width: 76, alignItems: 'center', gap: space.xs } });
