export const playback = {
  play: 'Play {{title}}',
  pause: 'Pause {{title}}',
  position: 'Position in {{title}}',
  playAll: 'Play one after another',
  sound: 'Sound',
  video: 'Video',
  soundFailed: 'The sound did not load.',
  videoFailed: 'The video did not load.',
};
