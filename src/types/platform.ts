import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType, ReactElement } from 'react';
import type { z } from 'zod';
import type { Contract } from '../../domain/core/contract';
import type { PasskeyCredential, PasskeyOptions } from '../../domain/accounts/passkeys';
import type { DeviceFiles, MediaStore } from './media';
import type { FixReceiver, Locator, MapViewProps } from './places';
import type { PaymentSheetProps } from './payments';
import type { Point } from '../../domain/places/geo';

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** Swipeable pages that fill their parent. */
export interface PagerProps {
  index: number;
  onIndexChange: (index: number) => void;
  children: ReactElement[];
}

/** Shows one page of the app's own, which fills its parent and can navigate nowhere. */
export interface WebViewProps {
  html: string;
  title: string;
  /** Gets what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (text: string) => void;
}

export interface LocalAlert {
  id: string;
  title: string;
  body: string;
  /** The path of the screen that a tap opens. */
  link: string;
  /** The group under which the system's settings list it. */
  channel: { id: string; name: string };
}

export interface TimedAlert extends LocalAlert {
  at: number;
}

export interface Alerts {
  allowed(): Promise<boolean>;
  /** Shows the system's question, unless the rider has already answered it. */
  ask(): Promise<boolean>;
  show(alert: LocalAlert): Promise<void>;
  /** Makes these the only ones of their group that wait to be shown. Those already due are left out. */
  schedule(group: string, alerts: readonly TimedAlert[]): Promise<void>;
  /** Removes those on show, and those that wait. */
  clear(): Promise<void>;
  onOpen(open: (link: string) => void): () => void;
}

/** Both calls give null if the rider cancels. */
export interface Passkeys {
  supported(): boolean;
  /** Names a passkey that is made here. */
  deviceName: string;
  create(options: PasskeyOptions): Promise<PasskeyCredential | null>;
  get(options: PasskeyOptions): Promise<PasskeyCredential | null>;
}

/** What an entry point hands to the adapters, which may not import the app. */
export interface AppServices {
  call: <Input extends z.ZodType, Result extends z.ZodType>(
    contract: Contract<Input, Result>,
    input: z.input<Input>,
  ) => Promise<z.output<Result>>;
  idToken: () => Promise<string>;
  receiveFixes: FixReceiver;
}

/** What an entry point hands to the app. */
export interface Platform {
  firebase: FirebaseClients;
  /** The origin of shared links. */
  linkOrigin: string;
  media: MediaStore;
  files: DeviceFiles;
  alerts: Alerts;
  passkeys: Passkeys;
  Pager: ComponentType<PagerProps>;
  WebView: ComponentType<WebViewProps>;
  MapView: ComponentType<MapViewProps>;
  location: Locator;
  /** Both hand over to another app, and reject if the phone has none for it. */
  dial: (phone: string) => Promise<void>;
  openInMaps: (place: Point, name: string) => Promise<void>;
  shareFile: (file: { name: string; type: string; text: string }) => Promise<void>;
  /** Without one, online payment is closed. */
  PaymentSheet?: ComponentType<PaymentSheetProps>;
  share: (content: { title: string; url: string }) => Promise<void>;
  /** Reports whether the phone has a network, now and at every change. */
  watchConnection: (onChange: (connected: boolean) => void) => void;
  openSettings: () => Promise<void>;
}
