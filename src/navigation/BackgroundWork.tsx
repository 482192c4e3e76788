import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePlatform } from '../context/platform';
import { useDeletedAccountCleanup } from '../hooks/accounts/useAccountDeletion';
import { useMailLanguage } from '../hooks/accounts/usePreferences';
import { useHasAccess, useOwner } from '../hooks/accounts/useSession';
import { useOutbox } from '../hooks/chat/useMessages';
import { useRideReminders } from '../hooks/community/useRideReminders';
import { useAlertLinks, useNoticeAlerts } from '../hooks/inbox/useAlerts';
import { useRideWork } from '../hooks/rides/useRideWork';
import { signInPrompt } from '../stores/session';
import { forgetUnusedFiles } from '../stores/uploads';
import type { Routes } from '../types/routes';
import { ROUTES } from './routes';
import { useExamDeadline, useExamDelivery } from '../hooks/licence/useExamWork';
import { adoptGuestCart } from '../stores/cart';

function useSignInOnExpiry(): void {
  const container = use(NavigationContainerRefContext);
  const expired = useStore(signInPrompt, state => state.expired);
  useEffect(() => {
    if (!expired || !container) return;
    // A screen that needs an account already shows sign-in in its own place.
    const prompt = (): void => {
      if (!ROUTES[container.getCurrentRoute()?.name as keyof Routes].access)
        container.navigate('SignIn');
    };
    return container.isReady() ? prompt() : container.addListener('ready', prompt);
  }, [expired, container]);
}

function RiderWork({ uid }: { uid: string }): null {
  const { files } = usePlatform();
  useEffect(() => void forgetUnusedFiles(files, uid), [files, uid]);
  useNoticeAlerts();
  useMailLanguage();
  useRideReminders();
  useExamDelivery(uid);
  useOutbox();
  useEffect(() => adoptGuestCart(uid), [uid]);
  return null;
}

/** What goes on whichever screen is open. */
export function BackgroundWork(): ReactNode {
  const uid = useOwner();
  useSignInOnExpiry();
  useDeletedAccountCleanup();
  useAlertLinks();
  useExamDeadline(uid);
  useRideWork();
  return useHasAccess('rider') && <RiderWork key={uid} uid={uid} />;
}
