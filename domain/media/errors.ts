export type MediaError = 'fileTooLarge' | 'fileUnsupported' | 'quotaReached' | 'uploadFailed';
