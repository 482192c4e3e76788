import { useMemo } from 'react';
import { z } from 'zod';
import type { Passkey } from '../../../domain/accounts/passkeys';
import { confirmationField } from '../../../domain/input/fields';
import { usePlatform } from '../../context/platform';
import {
  addPasskey,
  dropPasskey,
  eraseAccount,
  readPasskeys,
} from '../../services/accounts/security';
import { draftsStore } from '../../stores/drafts';
import { eraseRiderStores } from '../../stores/kept';
import { showToast } from '../../stores/overlays';
import { forgetAllQueries } from '../../stores/queries';
import { forgetUnusedFiles } from '../../stores/uploads';
import { useAction, type Action } from '../data/useAction';
import { useLoad, type Loadable } from '../data/useLoad';
import { useSubmitForm, type SubmitForm } from '../forms/useSubmitForm';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';
import { useOwner } from './useSession';

export function usePasskeys(): { list: Loadable<Passkey[]>; add: Action; remove: Action<string> } {
  const uid = useOwner();
  const { passkeys } = usePlatform();
  const key = ['passkeys'];
  return {
    list: useLoad({ key, load: () => readPasskeys(uid) }),
    add: useAction({ run: () => addPasskey(passkeys), refresh: [key] }),
    remove: useAction({ run: dropPasskey, refresh: [key] }),
  };
}

type Confirmation = { word: string };

export function useDeletionForm(word: string): SubmitForm<Confirmation, Confirmation> {
  const { t } = useLocale();
  const go = useGo();
  const uid = useOwner();
  const { files } = usePlatform();
  return useSubmitForm({
    schema: useMemo(() => z.object({ word: confirmationField(word) }), [word]),
    initial: { word: '' },
    // The screen closes with the session, so what follows cannot wait for `onDone`.
    async send() {
      await eraseAccount();
      go.popToTop();
      draftsStore(uid).setState({ drafts: {} });
      await forgetUnusedFiles(files, uid);
      await Promise.all([eraseRiderStores(uid), forgetAllQueries()]);
      showToast(t('accounts.deletion.done'));
    },
  });
}
