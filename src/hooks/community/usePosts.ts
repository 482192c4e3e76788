import type { InfiniteData } from '@tanstack/react-query';
import type { Circle } from '../../../domain/community/circle';
import {
  commentContentSchema,
  postContentSchema,
  type PostComment,
} from '../../../domain/community/post';
import { nameIn } from '../../../domain/core/language';
import { usePlatform } from '../../context/platform';
import type { Authored } from '../../services/accounts/profiles';
import {
  readComments,
  readPost,
  readPosts,
  removeComment,
  removePost,
  saveComment,
  savePost,
  setLike,
  type PostFilter,
  type ShownPost,
} from '../../services/community/posts';
import type { Page } from '../../services/firebase/read';
import { showToast } from '../../stores/overlays';
import { queryClient } from '../../stores/queries';
import { releaseUploads } from '../../stores/uploads';
import { useAsRider, useHasAccess, useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useQueryKey, type Loadable } from '../data/useLoad';
import { useOptimistic } from '../data/useOptimistic';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';
import { useUnblocked } from './useSafety';

/** Everything under this key is pages of posts, a single post too, so one change reaches all of them. */
const POSTS = { key: ['posts'] };
type Pages = InfiniteData<Page<ShownPost>>;

function changing(
  id: string,
  change: (post: ShownPost) => Partial<ShownPost>,
): (held: Pages) => Pages {
  return held => ({
    ...held,
    pages: held.pages.map(page => ({
      ...page,
      items: page.items.map(post => (post.id === id ? { ...post, ...change(post) } : post)),
    })),
  });
}

function useViewerId(): string | null {
  const uid = useOwner();
  return useHasAccess('rider') ? uid : null;
}

export function usePosts(filter: PostFilter): Paged<ShownPost> {
  const viewerId = useViewerId();
  return useUnblocked(
    usePages({ key: ['posts', 'of', filter], load: after => readPosts(filter, viewerId, after) }),
    'userId',
  );
}

export function usePost(id: string): Loadable<ShownPost> {
  const viewerId = useViewerId();
  const pages = usePages({
    key: ['posts', 'one', id],
    staleTime: 0,
    load: () => readPost(id, viewerId),
  });
  return { ...pages, data: pages.data?.[0] };
}

/** Opens a post's page, which paints at once from the card. */
export function useOpenPost(post: ShownPost): () => void {
  const go = useGo();
  const queryKey = useQueryKey({ key: ['posts', 'one', post.id] });
  return () => {
    queryClient.setQueryData<Pages>(queryKey, {
      pages: [{ items: [post], next: null }],
      pageParams: [null],
    });
    go.push('Post', { postId: post.id });
  };
}

export function useToggleLike({ id, liked: before }: ShownPost): () => void {
  const viewerId = useViewerId();
  const asRider = useAsRider();
  const change = useOptimistic<Pages>(POSTS);
  const liked = !before;
  const show = changing(id, post => ({
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
  }));
  // Someone who had to sign in first holds no feed of their own yet in which to show it.
  return () =>
    asRider(uid => change(show, () => setLike(id, uid, liked), { reload: uid !== viewerId }));
}

export function usePostForm(circle: Circle): FormOf<typeof postContentSchema> {
  const { t, language } = useLocale();
  const userId = useOwner();
  return useSubmitForm({
    schema: postContentSchema,
    initial: { text: '', photoUrls: [] },
    draft: { title: t('community.posts.draft', { circle: nameIn(language, circle) }) },
    send: (content, id) => savePost({ id, circleId: circle.id, userId }, content),
    refresh: [['posts', 'of']],
    onDone: useFinish(t('community.posts.published')),
  });
}

export function useRemovePost(onDone?: () => void): Action<ShownPost> {
  const { t } = useLocale();
  const { media } = usePlatform();
  return useAction({
    async run({ id, photoUrls }: ShownPost) {
      await removePost(id);
      releaseUploads(media, photoUrls);
      showToast(t('community.posts.deleted'));
    },
    refresh: [['posts', 'of']],
    onDone,
  });
}

export function useComments(postId: string): Paged<Authored<PostComment>> {
  return useUnblocked(
    usePages({
      key: ['comments', postId],
      shared: true,
      staleTime: 0,
      load: after => readComments(postId, after),
    }),
    'userId',
  );
}

/** The server counts a moment later, so reading the post again would show the old figure. */
function shiftCommentCount(postId: string, by: 1 | -1): void {
  const shift = changing(postId, post => ({ commentCount: Math.max(0, post.commentCount + by) }));
  queryClient.setQueriesData<Pages>({ queryKey: POSTS.key }, held => held && shift(held));
}

export function useCommentForm(postId: string): FormOf<typeof commentContentSchema> {
  const userId = useOwner();
  const form: FormOf<typeof commentContentSchema> = useSubmitForm({
    schema: commentContentSchema,
    initial: { text: '' },
    draft: { part: 'comment' },
    async send({ text }, id) {
      await saveComment({ id, postId, userId, text });
      shiftCommentCount(postId, 1);
      form.fields.reset({ text: '' });
    },
    refresh: [['comments', postId]],
  });
  return form;
}

export function useRemoveComment(): Action<PostComment> {
  return useAction({
    run: ({ id, postId }: PostComment) =>
      removeComment(id).then(() => shiftCommentCount(postId, -1)),
    refresh: [['comments']],
  });
}
