import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { Refusal } from '../../domain/core/errors';
import { reconnect } from '../services/firebase/clients';
import type { Platform } from '../types/platform';

/** Tells the queries when the phone goes on or off line, and when the app comes to the front. */
export function followConnection({ watchConnection }: Platform): void {
  let connected = true;
  // The library's own listener would report "online" before Firestore has reconnected.
  onlineManager.setEventListener(() => undefined);
  watchConnection(isConnected => {
    if (isConnected === connected) return;
    connected = isConnected;
    if (connected) void reconnect().then(() => onlineManager.setOnline(connected));
    else onlineManager.setOnline(false);
  });
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
}

/** Fails at once when there is no network, where a request would only time out. */
export function checkOnline(): void {
  if (!onlineManager.isOnline()) throw new Refusal('offline');
}
