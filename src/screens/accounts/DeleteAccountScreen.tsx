import type { ReactNode } from 'react';
import { isFresh } from '../../../domain/accounts/account';
import { SECOND } from '../../../domain/core/time';
import { SignInMethods } from '../../components/accounts/SignInMethods';
import { Card, Note, Screen, SubmitButton, TextField, Txt } from '../../components/ui';
import { useDeletionForm } from '../../hooks/accounts/useAccountDeletion';
import { useSession } from '../../hooks/accounts/useSession';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLocale();
  const { identity } = useSession();
  const now = useNow(10 * SECOND);
  const word = t('accounts.deletion.word');
  const form = useDeletionForm(word);
  return (
    <Screen title={t('accounts.deletion.title')}>
      <Card>
        <Txt kind="name" ink="bad">
          {t('accounts.deletion.final')}
        </Txt>
        <Txt ink="soft">{t('accounts.deletion.removed')}</Txt>
        <Txt ink="soft">{t('accounts.deletion.kept')}</Txt>
      </Card>
      {identity && !isFresh(identity, now) ? (
        <>
          <Note tone="accent" text={t('errors.freshSignInNeeded')} />
          <SignInMethods only={identity} />
        </>
      ) : (
        <>
          <TextField
            control={form.control}
            name="word"
            label={t('common.typeToConfirm', { word })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <SubmitButton form={form} look="danger" label={t('accounts.deletion.action')} />
        </>
      )}
    </Screen>
  );
}
