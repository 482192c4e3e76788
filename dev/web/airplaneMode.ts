import { disableNetwork } from 'firebase/firestore';
import type { Platform } from '../../src/types/platform';

const KEY = 'dev/airplaneMode';
const listeners = new Set<() => void>();

export function inAirplaneMode(): boolean {
  return localStorage.getItem(KEY) === 'true';
}

/** Like a phone's switch, it stays on across a restart. */
export function setAirplaneMode(on: boolean): void {
  localStorage.setItem(KEY, String(on));
  listeners.forEach(listener => listener());
}

export function browserConnection({ db }: Platform['firebase']): Platform['watchConnection'] {
  return onChange => {
    const report = (): void => {
      if (inAirplaneMode()) void disableNetwork(db);
      onChange(navigator.onLine && !inAirplaneMode());
    };
    listeners.add(report);
    addEventListener('online', report);
    addEventListener('offline', report);
    report();
  };
}
