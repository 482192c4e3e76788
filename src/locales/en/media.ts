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
  audio: {
    add: 'Add a sound',
    numbered: 'Sound {{number}}',
    formats: 'MP3, M4A or WAV, up to {{megabytes}} MB',
  },
  video: {
    add: 'Add a video',
    numbered: 'Video {{number}}',
    formats: 'MP4, up to {{megabytes}} MB',
  },
  moveEarlier: 'Move photo {{number}} earlier',
};

export const mediaErrors = {
  fileTooLarge: 'A file can be at most {{megabytes}} MB.',
  fileUnsupported: 'This file cannot be read. Photos must be JPEG, PNG or WebP.',
  quotaReached: 'Your {{megabytes}} MB of storage is full. Delete something that has photos first.',
  uploadFailed: 'A file did not upload. Your draft is saved, so try again.',
};
