import type { ReactNode } from 'react';
import { usePosts } from '../../hooks/community/usePosts';
import type { PostFilter, ShownPost } from '../../services/community/posts';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { PostCard, type PostCardProps } from './PostCard';

export interface PostFeedProps
  extends Pick<PagedListProps<ShownPost>, 'header' | 'empty'>, Pick<PostCardProps, 'atHome'> {
  filter: PostFilter;
}

export function PostFeed({ filter, atHome, ...list }: PostFeedProps): ReactNode {
  return (
    <PagedList
      {...list}
      source={usePosts(filter)}
      skeleton={[280, 160, 160]}
      renderItem={post => <PostCard post={post} atHome={atHome} />}
    />
  );
}
