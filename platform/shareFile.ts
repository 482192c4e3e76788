import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Platform } from '../src/types/platform';

export const shareFile: Platform['shareFile'] = async ({ name, type, text }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await Share.open({ url: file.uri, type, failOnCancel: false });
};
