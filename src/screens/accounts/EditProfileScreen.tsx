import type { ReactNode } from 'react';
import type { Profile } from '../../../domain/accounts/profile';
import { PhotoField } from '../../components/media/PhotoField';
import {
  CityField,
  LoadedScreen,
  Note,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useProfile, useProfileForm } from '../../hooks/accounts/useProfile';
import { useOwner } from '../../hooks/accounts/useSession';
import { useLocale } from '../../hooks/useLocale';

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useLocale();
  const form = useProfileForm(profile);
  return (
    <Screen
      title={t('accounts.editProfile')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <PhotoField control={form.control} name="avatarUrl" label={t('accounts.avatar')} max={1} />
      <TextField control={form.control} name="displayName" label={t('accounts.displayName')} />
      <CityField control={form.control} name="city" label={t('common.city')} />
      <Note text={t('accounts.profileIsPublic')} />
    </Screen>
  );
}

export function EditProfileScreen(): ReactNode {
  return (
    <LoadedScreen source={useProfile(useOwner())}>
      {profile => <ProfileForm profile={profile} />}
    </LoadedScreen>
  );
}
