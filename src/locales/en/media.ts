export const media = {
  photos: 'Photos',
  photoCount: '{{count}} pictures',
  photoCount_one: '{{count}} picture',
  photoOf: 'Open picture {{number}} of {{total}}',
  zoomHint: 'Pinch or double-tap to zoom',
  addPhotos: 'Add photos, up to {{count}}',
  addPhotos_one: 'Add {{count}} photo',
  uploading: 'Uploading photo {{number}}',
  retryPhoto: 'Upload photo {{number}} again',
  removePhoto: 'Remove photo {{number}}',
  moveEarlier: 'Move photo {{number}} earlier',
};

export const mediaErrors = {
  fileTooLarge: 'A file can be at most {{megabytes}} MB.',
  fileUnsupported: 'This file cannot be read. Photos must be JPEG, PNG or WebP.',
  quotaReached: 'Your {{megabytes}} MB of storage is full. Delete something that has photos first.',
  uploadFailed: 'A file did not upload. Your draft is saved, so try again.',
};
