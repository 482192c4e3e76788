import { Platform } from 'react-native';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { Refusal } from '../domain/core/errors';
import type { Passkeys } from '../src/types/platform';

function nullIfCancelled(cause: unknown): null {
  if ((cause as PasskeyError).error === 'UserCancelled') return null;
  throw new Refusal('passkeyRefused', {}, { cause });
}

export const phonePasskeys: Passkeys = {
  supported: () => Passkey.isSupported(),
  deviceName: Platform.OS === 'android' ? Platform.constants.Model.slice(0, 40) : 'iPhone',
  create: options => Passkey.create(options as PasskeyCreateRequest).catch(nullIfCancelled),
  get: options => Passkey.get(options as PasskeyGetRequest).catch(nullIfCancelled),
};
