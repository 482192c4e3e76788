import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../src/types/platform';
import type { AppSettings } from './settings';

declare module 'firebase/auth' {
  // The React Native build exports it, but the package's types describe only the web build.
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function phoneFirebase({ projectId, apiKey, region }: AppSettings): FirebaseClients {
  const app = initializeApp({ projectId, apiKey });
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    db: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
