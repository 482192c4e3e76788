import type { ReactNode } from 'react';
import type { Circle } from '../../../domain/community/circle';
import { MAX_POST_PHOTOS } from '../../../domain/community/post';
import { nameIn } from '../../../domain/core/language';
import { PhotoField } from '../../components/media/PhotoField';
import { LoadedScreen, Note, Screen, SubmitButton, TextField } from '../../components/ui';
import { useCircle, useMembership } from '../../hooks/community/useCircles';
import { usePostForm } from '../../hooks/community/usePosts';
import type { Submission } from '../../hooks/forms/useSubmitForm';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

/** A draft can outlast its circle, or its writer's place in a group. */
function Publishing({ circle, form }: { circle: Circle; form: Submission }): ReactNode {
  const { t } = useLocale();
  const { joined, toggle } = useMembership(circle.id);
  if (circle.archived) return <Note tone="caution" text={t('errors.circleClosed')} />;
  if (circle.kind === 'group' && !joined)
    return (
      <Note
        text={t('errors.membersOnly')}
        action={{ label: t('community.join'), onPress: toggle }}
      />
    );
  return <SubmitButton form={form} label={t('common.publish')} />;
}

function PostForm({ circle }: { circle: Circle }): ReactNode {
  const { t, language } = useLocale();
  const form = usePostForm(circle);
  return (
    <Screen
      title={t('community.posts.write')}
      subtitle={nameIn(language, circle)}
      footer={<Publishing circle={circle} form={form} />}
    >
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t('media.photos')}
        max={MAX_POST_PHOTOS}
      />
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('community.posts.text')}
        hint={t('community.posts.draftKept')}
        placeholder={t(
          circle.kind === 'beginner' ? 'community.posts.askPrompt' : 'community.posts.prompt',
        )}
      />
    </Screen>
  );
}

export function WritePostScreen({ route }: ScreenProps<'WritePost'>): ReactNode {
  return (
    <LoadedScreen source={useCircle(route.params.circleId)}>
      {circle => <PostForm circle={circle} />}
    </LoadedScreen>
  );
}
