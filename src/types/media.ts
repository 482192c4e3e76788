import type { PhotoSize, Visibility } from '../../domain/media/media';

/** A picked file, copied to where it outlasts a restart. */
export interface KeptFile {
  id: string;
  bytes: number;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

export interface DeviceFiles {
  /** Gives no files if the rider cancels. */
  pickPhotos(limit: number): Promise<KeptFile[]>;
  /** One file of a MIME type such as `audio/*`, or none. */
  pickFile(type: string): Promise<KeptFile[]>;
  textOf(file: KeptFile): Promise<string>;
  uriOf(file: KeptFile): Promise<string>;
  /** Sends the file as the body of a PUT. It rejects only if no answer came. */
  upload(file: KeptFile, request: FileUpload): Promise<{ status: number; body: string }>;
  forget(file: KeptFile): Promise<void>;
}

export interface MediaSource {
  uri: string;
  /** Present for private media, which is served only with these headers. */
  authorize?: () => Promise<Record<string, string>>;
}

export interface PutOptions {
  ownerId: string;
  visibility: Visibility;
  onProgress?: (share: number) => void;
}

export interface MediaStore {
  /** Stores a file at the `mediaUrl` of its id. A file that is already there is not sent again. */
  put(file: KeptFile, options: PutOptions): Promise<string>;
  get(url: string, size?: PhotoSize): MediaSource;
  remove(url: string): Promise<void>;
}
