import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/browser';
import { Refusal } from '../../domain/core/errors';
import type { Passkeys } from '../../src/types/platform';

function nullIfCancelled(cause: unknown): null {
  if (cause instanceof Error && cause.name === 'NotAllowedError') return null;
  throw new Refusal('passkeyRefused', {}, { cause });
}

export const browserPasskeys: Passkeys = {
  supported: browserSupportsWebAuthn,
  deviceName: 'Browser',
  create: options =>
    startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }).catch(
      nullIfCancelled,
    ),
  get: optionsJSON => startAuthentication({ optionsJSON }).catch(nullIfCancelled),
};
