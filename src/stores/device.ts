import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { languageSchema } from '../../domain/core/language';
import { citySchema } from '../../domain/places/cities';
import { deviceStore } from './kept';

const BEIJING = '110100';

export const deviceSettings = deviceStore(
  'settings',
  z.object({
    /** Null follows the device. */
    language: languageSchema.nullable().catch(null),
    city: citySchema.catch(BEIJING),
    installId: z.uuid().nullable().catch(null),
  }),
);

export function installId(): string {
  const id = deviceSettings.getState().installId ?? randomUUID();
  deviceSettings.setState({ installId: id });
  return id;
}
