import { FirebaseError } from 'firebase/app';
import { Refusal, type ErrorCode, type RefusalBody } from '../../../domain/core/errors';
import { SECOND } from '../../../domain/core/time';

const CODES: Record<string, ErrorCode> = {
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'notAllowed',
  'not-found': 'notFound',
  unauthenticated: 'sessionExpired',
  'functions/deadline-exceeded': 'offline',
  'functions/unavailable': 'offline',
  'functions/unauthenticated': 'sessionExpired',
  'auth/network-request-failed': 'offline',
  'auth/invalid-credential': 'credentialsWrong',
  'auth/wrong-password': 'credentialsWrong',
  'auth/user-not-found': 'credentialsWrong',
  'auth/email-already-in-use': 'signUpRefused',
  'auth/user-disabled': 'suspended',
  'auth/user-token-expired': 'sessionExpired',
  'auth/too-many-requests': 'busy',
};

export function asRefusal(cause: unknown): Refusal {
  if (cause instanceof Refusal) return cause;
  if (!(cause instanceof FirebaseError)) return new Refusal('unexpected', {}, { cause });
  if (cause.code === 'functions/failed-precondition' && 'details' in cause) {
    const { code, values } = cause.details as RefusalBody;
    return new Refusal(code, values);
  }
  // A call that got no answer has the same code as a crash, but only a crash says "INTERNAL".
  const unanswered = cause.code === 'functions/internal' && !cause.message.includes('INTERNAL');
  return new Refusal(unanswered ? 'offline' : (CODES[cause.code] ?? 'unexpected'), {}, { cause });
}

/** Waits for a request, but not for ever, and fails only with a `Refusal`. */
export function answered<Result>(
  request: Promise<Result>,
  patienceMs = 15 * SECOND,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('offline')), patienceMs);
    void request
      .then(resolve, (error: unknown) => reject(asRefusal(error)))
      .finally(() => clearTimeout(timer));
  });
}
