import type { Platform } from '../../src/types/platform';

export const download: Platform['shareFile'] = ({ name, type, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  return Promise.resolve(
    Object.assign(document.createElement('a'), { href, download: name }).click(),
  );
};
