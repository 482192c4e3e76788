import type { ReactNode } from 'react';
import type { PostComment } from '../../../domain/community/post';
import { useAccessProblem, useOwner } from '../../hooks/accounts/useSession';
import { useCommentForm, useRemoveComment } from '../../hooks/community/usePosts';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { Authored } from '../../services/accounts/profiles';
import { Byline } from '../accounts/Byline';
import { ComposerBox } from '../chat/Composer';
import { Button, Card, Note, Txt } from '../ui';
import { DeleteButton } from './DeleteButton';
import { SafetyButton } from './SafetyButton';

export function CommentCard({ comment }: { comment: Authored<PostComment> }): ReactNode {
  const { t } = useLocale();
  const removal = useRemoveComment();
  return (
    <Card role="article" gap="sm">
      <Byline author={comment.author} at={comment.createdAt}>
        {useOwner() === comment.userId && (
          <DeleteButton
            label={t('community.comments.delete')}
            onConfirm={() => removal.start(comment)}
          />
        )}
        <SafetyButton type="comment" id={comment.id} authorId={comment.userId} />
      </Byline>
      <Txt selectable>{comment.text}</Txt>
    </Card>
  );
}

function CommentBox({ postId }: { postId: string }): ReactNode {
  const { t } = useLocale();
  return <ComposerBox form={useCommentForm(postId)} label={t('community.comments.write')} />;
}

/** The box for a comment, or the step that the rider lacks. */
export function CommentBar({ postId }: { postId: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const problem = useAccessProblem('verified');
  if (problem === null) return <CommentBox postId={postId} />;
  if (problem === 'suspended') return <Note text={t('errors.suspended')} />;
  const unverified = problem === 'verificationNeeded';
  return (
    <Button
      look="outline"
      label={t(unverified ? 'community.comments.verify' : 'community.comments.signIn')}
      onPress={() => go.navigate(unverified ? 'VerifyEmail' : 'SignIn')}
    />
  );
}
