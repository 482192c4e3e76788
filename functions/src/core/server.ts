import type { Auth } from 'firebase-admin/auth';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import type { Account, Identity } from '../../../domain/accounts/account';
import type { Channel } from '../../../domain/accounts/signIn';
import type { Contract } from '../../../domain/core/contract';
import type { PaymentGateway } from '../payments/gateway';
import type { Payable } from '../payments/payable';

export interface Settings {
  /** Keys the hashes of sign-in codes, addresses and viewers. */
  secret: string;
  /** Where shared links point. Its host is also the passkeys' relying party. */
  linkOrigin: string;
  /** `TEAMID.bundle.id`, or empty while there is no iOS release. */
  appleAppId: string;
  androidPackage: string;
  /** SHA-256 fingerprints of the signing certificates, as colon-separated hex. */
  androidFingerprints: string[];
}

/** Delivers a mail or an SMS, and rejects if it was not accepted. */
export type Sender = (message: { to: string; subject: string; text: string }) => Promise<void>;

export interface StoredBlob {
  type: string;
  size: number;
  /** Both ends are included, as in an HTTP range. */
  read(start: number, end: number): Promise<Buffer>;
}

/** Where media bytes live. A group is one upload, and its blobs are the sizes made of it. */
export interface BlobStore {
  write(group: string, name: string, type: string, bytes: Buffer): Promise<void>;
  open(group: string, name: string): Promise<StoredBlob | null>;
  removeGroup(group: string): Promise<void>;
}

/** The project's data, which is all that an operator's command needs. */
export interface Backend {
  db: Firestore;
  auth: Auth;
  now(): number;
}

/** Everything that handlers, jobs and triggers depend on. An entry point builds it. */
export interface Server extends Backend {
  settings: Settings;
  senders: Partial<Record<Channel, Sender>>;
  blobs: BlobStore;
  /** Without one, online payment is closed. */
  gateway?: PaymentGateway;
  areas: readonly Area[];
}

export interface Caller {
  identity: Identity | null;
  /** Read for every access level but `anyone`. */
  account: Account | null;
  /** The caller's network address. */
  ip: string;
}

export interface Handler {
  contract: Contract;
  run(server: Server, input: unknown, caller: Caller): Promise<unknown>;
}

export type Cadence = 'minute' | 'hour';

export interface Job {
  name: string;
  every: Cadence;
  run(server: Server): Promise<void>;
}

export interface Change {
  id: string;
  params: Record<string, string>;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

/** Runs at least once per write and in any order, so it derives its result from what is stored. */
export interface Trigger {
  name: string;
  /** A collection path, which may hold `{wildcards}`. */
  collection: string;
  run(server: Server, change: Change): Promise<void>;
}

/** A field that holds media URLs. An upload that no such field holds is swept. */
export interface MediaField {
  collection: string;
  field: string;
  holds: 'one' | 'many';
}

/** What one area of the product adds to the server. */
export interface Area {
  handlers: readonly Handler[];
  jobs?: readonly Job[];
  triggers?: readonly Trigger[];
  mediaFields?: readonly MediaField[];
  /** Takes a suspended rider's offers out of sight, or brings them back. It may run again. */
  onSuspension?(server: Server, uid: string, suspended: boolean): Promise<void>;
  payables?: readonly Payable[];
  /** Throws a refusal that names what must finish before the rider may delete their account. */
  checkErasable?(server: Server, uid: string): Promise<void>;
  /** Removes or anonymises what the area holds of a rider. It may run again after an interruption. */
  erase(server: Server, uid: string): Promise<void>;
}
