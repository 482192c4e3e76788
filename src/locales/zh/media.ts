export const media = {
  photos: '照片',
  photoCount: '{{count}} 张图片',
  photoOf: '查看第 {{number}} 张图片，共 {{total}} 张',
  zoomHint: '双指或双击缩放',
  addPhotos: '添加照片（最多 {{count}} 张）',
  uploading: '正在上传第 {{number}} 张照片',
  retryPhoto: '重新上传第 {{number}} 张照片',
  removePhoto: '移除第 {{number}} 张照片',
  audio: {
    add: '添加音频',
    numbered: '音频 {{number}}',
    formats: 'MP3、M4A 或 WAV，不超过 {{megabytes}} MB',
  },
  video: { add: '添加视频', numbered: '视频 {{number}}', formats: 'MP4，不超过 {{megabytes}} MB' },
  moveEarlier: '前移第 {{number}} 张照片',
};

export const mediaErrors = {
  fileTooLarge: '文件不能超过 {{megabytes}} MB。',
  fileUnsupported: '无法读取这个文件。照片请使用 JPEG、PNG 或 WebP。',
  quotaReached: '你的 {{megabytes}} MB 空间已用完，请先删除一些带照片的内容。',
  uploadFailed: '有文件没能上传。草稿已保存，请重试。',
};
