import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { PHOTO_EDGES } from '../domain/media/media';
import type { DeviceFiles, KeptFile } from '../src/types/media';

// iOS moves the documents folder on an update, so a kept file is known by its id and never by its path.
const folder = (): Directory => new Directory(Paths.document, 'picked');
const fileOf = (id: string): File => new File(folder(), id);

/** Pickers leave their files in a folder that the system purges. */
async function keep({ uri }: { uri: string }): Promise<KeptFile> {
  const id = randomUUID();
  folder().create({ idempotent: true });
  await new File(uri).move(fileOf(id));
  return { id, bytes: fileOf(id).size };
}

/** An iPhone gives HEIC, which the server cannot read. */
async function keepAsJpeg({ uri, width, height }: ImagePickerAsset): Promise<KeptFile> {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_EDGES.full)
    editing.resize(width > height ? { width: PHOTO_EDGES.full } : { height: PHOTO_EDGES.full });
  const jpeg = await (
    await editing.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });

  return keep(jpeg);
}

export const phoneFiles: DeviceFiles = {
  async pickPhotos(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    const kept: KeptFile[] = [];
    // One at a time: a dozen decoded photos would not fit in memory together.
    for (const asset of assets ?? []) kept.push(await keepAsJpeg(asset));
    return kept;
  },
  pickFile: async type => Promise.all(((await getDocumentAsync({ type })).assets ?? []).map(keep)),
  textOf: ({ id }) => fileOf(id).text(),
  uriOf: ({ id }) => Promise.resolve(fileOf(id).uri),
  upload: ({ id }, { url, headers, signal, onProgress }) =>
    fileOf(id).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  forget({ id }) {
    if (fileOf(id).exists) fileOf(id).delete();
    return Promise.resolve();
  },
};
