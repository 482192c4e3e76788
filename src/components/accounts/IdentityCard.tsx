import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { Profile } from '../../../domain/accounts/profile';
import { cityName } from '../../../domain/places/cities';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useAccessProblem, useSession } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Button, Card, Column, IconButton, Inline, Loaded, Note, Txt } from '../ui';
import { Avatar } from './Avatar';

export function ProfileCard({
  profile,
  children,
}: {
  profile: Profile;
  children?: ReactNode;
}): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card>
      <Inline gap="row">
        <Avatar rider={profile} size={60} />
        <Column fill>
          <Txt kind="eyebrow" ink="accent">
            {t(`accounts.roles.${profile.role}`)}
          </Txt>
          <Txt kind="subheading" numberOfLines={2}>
            {profile.displayName}
          </Txt>
          <Txt kind="caption" ink="soft">
            {dotted(
              cityName(language, profile.city),
              t('accounts.joined', { month: showTime(profile.createdAt, 'month') }),
            )}
          </Txt>
        </Column>
        {children}
      </Inline>
    </Card>
  );
}

function OwnCard({ uid }: { uid: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const source = useProfile(uid);
  return (
    <Loaded source={source} skeleton={[98]}>
      {profile => (
        <ProfileCard profile={profile}>
          <IconButton
            bare
            icon={Pencil}
            label={t('accounts.editProfile')}
            onPress={() => go.navigate('EditProfile')}
          />
        </ProfileCard>
      )}
    </Loaded>
  );
}

/** Who is signed in and what stands in their way, or an invitation to sign in. */
export function IdentityCard(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { identity, account } = useSession();
  const problem = useAccessProblem('verified');

  if (!identity || !account) {
    return (
      <Card gap="md">
        <Inline gap="row">
          <Avatar rider={null} size={60} />
          <Column fill>
            <Txt kind="subheading">{t('accounts.guest')}</Txt>
            <Txt kind="caption" ink="soft">
              {t('accounts.guestText')}
            </Txt>
          </Column>
        </Inline>
        <Button
          label={t(identity ? 'accounts.finishSignUp' : 'accounts.signInOrUp')}
          onPress={() => go.navigate('SignIn')}
        />
      </Card>
    );
  }
  return (
    <Column gap="sm">
      <OwnCard uid={identity.uid} />
      {problem === 'suspended' && (
        <Note tone="bad" text={`${t('errors.suspended')} ${account.statusReason ?? ''}`} />
      )}
      {problem === 'verificationNeeded' && (
        <Note
          tone="caution"
          text={t('accounts.verify.pending')}
          action={{ label: t('accounts.verify.action'), onPress: () => go.navigate('VerifyEmail') }}
        />
      )}
    </Column>
  );
}
