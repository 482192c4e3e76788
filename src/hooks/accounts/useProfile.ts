import { profileContentSchema, type Profile } from '../../../domain/accounts/profile';
import { mediaUrlSchema } from '../../../domain/media/media';
import { readProfile, saveProfile } from '../../services/accounts/profiles';
import { useLoad, type Loadable } from '../data/useLoad';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';

const profileFormSchema = profileContentSchema.extend({ avatarUrl: mediaUrlSchema.nullable() });

export function useProfile(uid: string): Loadable<Profile> {
  return useLoad({ key: ['profile', uid], load: () => readProfile(uid) });
}

export function useProfileForm({
  id,
  displayName,
  city,
  avatarUrl,
}: Profile): FormOf<typeof profileFormSchema> {
  const { t } = useLocale();
  return useSubmitForm({
    schema: profileFormSchema,
    initial: { displayName, city, avatarUrl },
    draft: { title: t('accounts.editProfile') },
    send: content => saveProfile(id, content),
    refresh: [['profile', id], ['reviews'], ['posts'], ['comments']],
    onDone: useFinish(t('common.saved')),
  });
}
