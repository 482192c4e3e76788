import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { groupDigits } from '../../../domain/core/figures';
import { nameIn } from '../../../domain/core/language';
import { colors, radii, space, TOUCH } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useKnownCircle, useOpenCircle } from '../../hooks/community/useCircles';
import { useOpenPost, useRemovePost, useToggleLike } from '../../hooks/community/usePosts';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ShownPost } from '../../services/community/posts';
import { dotted } from '../../utils/text';
import { Byline } from '../accounts/Byline';
import { PhotoGrid, ZoomablePhoto } from '../media/Gallery';
import { Card, Column, Inline, Note, Tap, Txt } from '../ui';
import { DeleteButton } from './DeleteButton';
import { SafetyButton } from './SafetyButton';

export interface PostCardProps {
  post: ShownPost;
  /** On its own page. */
  whole?: boolean;
  /** In its circle's own feed, which need not be named. */
  atHome?: boolean;
}

function CircleTag({ circleId }: { circleId: string }): ReactNode {
  const { language } = useLocale();
  const open = useOpenCircle();
  const circle = useKnownCircle(circleId).data;
  return (
    circle && (
      <Tap role="link" onPress={() => open(circle)} style={styles.tag}>
        <Txt kind="tag" ink="accent" numberOfLines={1}>
          {nameIn(language, circle)}
        </Txt>
      </Tap>
    )
  );
}

function Tally({
  icon: Icon,
  count,
  fill,
}: {
  icon: LucideIcon;
  count: number;
  fill?: string;
}): ReactNode {
  return (
    <Inline gap="xs" style={styles.tally}>
      <Icon size={18} color={fill ?? colors.soft} fill={fill ?? 'none'} />
      <Txt kind="fact" ink="soft">
        {groupDigits(count)}
      </Txt>
    </Inline>
  );
}

export function PostCard({ post, whole, atHome }: PostCardProps): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const open = useOpenPost(post);
  const toggleLike = useToggleLike(post);
  const removal = useRemovePost(whole ? go.goBack : undefined);
  const { liked, likeCount, commentCount, photoUrls } = post;
  return (
    <Card role="article" gap="xs" style={styles.card}>
      <Column gap="row">
        <Byline author={post.author} at={post.createdAt}>
          {useOwner() === post.userId && (
            <DeleteButton
              label={t('community.posts.delete')}
              onConfirm={() => removal.start(post)}
            />
          )}
          <SafetyButton type="post" id={post.id} authorId={post.userId} />
        </Byline>
        {post.hidden && (
          <Note
            tone="caution"
            icon={EyeOff}
            text={t('safety.hidden', {
              reasons: dotted(...post.hiddenFor.map(reason => t(`safety.reasons.${reason}`))),
            })}
          />
        )}
        {whole ? (
          <Txt kind="prose" selectable>
            {post.text}
          </Txt>
        ) : (
          <Tap onPress={open}>
            <Txt kind="prose" numberOfLines={6}>
              {post.text}
            </Txt>
          </Tap>
        )}
        {photoUrls.length === 1 ? (
          <ZoomablePhoto urls={photoUrls} index={0} size="gallery" style={styles.photo} />
        ) : (
          <PhotoGrid urls={photoUrls} />
        )}
      </Column>
      <Inline>
        <Column fill>{!atHome && <CircleTag circleId={post.circleId} />}</Column>
        <Tap
          aria-label={t(liked ? 'community.posts.unlike' : 'community.posts.like', {
            count: likeCount,
          })}
          disabled={post.hidden}
          onPress={toggleLike}
        >
          <Tally icon={Heart} count={likeCount} fill={liked ? colors.heart : undefined} />
        </Tap>
        {!whole && (
          <Tap aria-label={t('community.comments.count', { count: commentCount })} onPress={open}>
            <Tally icon={MessageSquare} count={commentCount} />
          </Tap>
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.input, overflow: 'hidden' },
  tag: { minHeight: TOUCH, maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
  tally: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
});
