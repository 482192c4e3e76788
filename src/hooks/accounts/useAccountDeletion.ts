import { noop } from 'es-toolkit/function/noop';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { confirmationField } from '../../../domain/input/fields';
import { usePlatform } from '../../context/platform';
import { i18n } from '../../locales/i18n';
import { createProfileFeed } from '../../services/accounts/profiles';
import { eraseAccount } from '../../services/accounts/security';
import { listStoredRiderIds } from '../../services/device/storage';
import { draftsStore } from '../../stores/drafts';
import { eraseRiderStores, restoreRiderStores } from '../../stores/kept';
import { showToast } from '../../stores/overlays';
import { forgetAllQueries } from '../../stores/queries';
import { recorder } from '../../stores/rides/recorder';
import { GUEST, signInPrompt } from '../../stores/session';
import { forgetUnusedFiles } from '../../stores/uploads';
import type { DeviceFiles } from '../../types/media';
import { useSubmitForm, type SubmitForm } from '../forms/useSubmitForm';
import { useGo } from '../useGo';
import { useOwner } from './useSession';

async function deleteDeviceData(files: DeviceFiles, uid: string): Promise<void> {
  if (recorder.store.getState().owner === uid) await recorder.openFor(GUEST);
  await restoreRiderStores(uid);
  draftsStore(uid).setState({ drafts: {} });
  await forgetUnusedFiles(files, uid);
  await Promise.all([eraseRiderStores(uid), forgetAllQueries()]);
}

type Confirmation = { word: string };

export function useDeletionForm(word: string): SubmitForm<Confirmation, Confirmation> {
  const go = useGo();
  const uid = useOwner();
  const { files } = usePlatform();
  return useSubmitForm({
    schema: useMemo(() => z.object({ word: confirmationField(word) }), [word]),
    initial: { word: '' },
    // The screen unmounts when the session ends, so `onDone` would not run.
    async send() {
      await eraseAccount();
      go.popToTop();
      await deleteDeviceData(files, uid);
      showToast(i18n.t('accounts.deletion.done'));
    },
  });
}

/** Returns the function that unsubscribes. */
function watchForDeletion(files: DeviceFiles, uid: string): () => void {
  return createProfileFeed(uid)(profile => {
    if (profile !== null) return;
    if (signInPrompt.getState().expired) showToast(i18n.t('accounts.deletion.done'));
    void deleteDeviceData(files, uid);
  }, noop);
}

/**
 * Deletes the device data of each signed-out account that no longer exists on the server. This
 * covers a deletion from another device, and one whose response was lost.
 */
export function useDeletedAccountCleanup(): void {
  const { files } = usePlatform();
  const currentUid = useOwner();
  useEffect(() => {
    const subscriptions = listStoredRiderIds().then(uids =>
      uids
        .filter(uid => uid !== currentUid && uid !== GUEST)
        .map(uid => watchForDeletion(files, uid)),
    );
    return () => {
      void subscriptions.then(unsubscribers => unsubscribers.forEach(unsubscribe => unsubscribe()));
    };
  }, [files, currentUid]);
}
