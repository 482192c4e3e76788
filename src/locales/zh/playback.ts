export const playback = {
  play: '播放{{title}}',
  pause: '暂停{{title}}',
  position: '{{title}}的播放进度',
  playAll: '依次播放',
  sound: '音频',
  video: '视频',
  soundFailed: '音频没有加载出来。',
  videoFailed: '视频没有加载出来。',
};
