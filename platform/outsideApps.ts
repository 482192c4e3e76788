import { Linking, Platform as Device } from 'react-native';
import type { Platform } from '../src/types/platform';
import { toMap } from './mapDatum';

export const outsideApps: Pick<Platform, 'dial' | 'openInMaps'> = {
  async dial(phone) {
    await Linking.openURL(`tel:${phone}`);
  },
  async openInMaps(place, name) {
    const { latitude, longitude } = toMap(place);
    const at = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
    // A bracket would end the label of a geo link, and encoding leaves brackets alone.
    const label = encodeURIComponent(name.replace(/[()]/g, ' ').trim());
    await Linking.openURL(
      Device.OS === 'ios'
        ? `https://maps.apple.com/?ll=${at}&q=${label}`
        : `geo:${at}?q=${at}(${label})`,
    );
  },
};
