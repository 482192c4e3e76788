import MessageSquare from 'lucide-react-native/icons/message-square';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { openingOf } from '../../../domain/community/post';
import { CommentBar, CommentCard } from '../../components/community/Comments';
import { PostCard } from '../../components/community/PostCard';
import { UnlessBlocked } from '../../components/community/UnlessBlocked';
import { IconButton, LoadedScreen, PagedList, Screen, Txt } from '../../components/ui';
import { useComments, usePost } from '../../hooks/community/usePosts';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { postId } = route.params;
  const { t } = useLocale();
  const share = useShare();
  const comments = useComments(postId);
  return (
    <LoadedScreen title={t('community.posts.one')} source={usePost(postId)}>
      {post => (
        <Screen
          fixed
          title={t('community.posts.one')}
          actions={
            !post.hidden && (
              <IconButton
                icon={Share2}
                label={t('common.share')}
                onPress={() => share(openingOf(post.text))}
              />
            )
          }
          footer={!post.hidden && <CommentBar postId={postId} />}
        >
          <PagedList
            source={comments}
            skeleton={[96, 96]}
            header={
              <>
                <UnlessBlocked uid={post.userId}>
                  <PostCard whole post={post} />
                </UnlessBlocked>
                {post.commentCount > 0 && (
                  <Txt kind="eyebrow" ink="accent" role="heading">
                    {t('community.comments.count', { count: post.commentCount })}
                  </Txt>
                )}
              </>
            }
            empty={{
              icon: MessageSquare,
              title: t('community.comments.none'),
              text: post.hidden ? undefined : t('community.comments.noneHint'),
            }}
            renderItem={comment => <CommentCard comment={comment} />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
