import { Refusal } from '../../../domain/core/errors';
import { MAX_FILE_MB, MEGABYTE } from '../../../domain/media/media';
import { lineOfGpx, type RouteLine } from '../../../domain/rides/routeContent';
import { usePlatform } from '../../context/platform';
import { useAction, type Action } from '../data/useAction';

export function useGpxPicker(onRead: (line: RouteLine) => void): Action {
  const { files } = usePlatform();
  return useAction({
    worksOffline: true,
    async run() {
      // Phones agree on no type for GPX.
      const [file] = await files.pickFile('*/*');
      if (!file) return;
      try {
        if (file.bytes > MAX_FILE_MB * MEGABYTE)
          throw new Refusal('fileTooLarge', { megabytes: MAX_FILE_MB });
        onRead(lineOfGpx(await files.textOf(file)));
      } finally {
        await files.forget(file);
      }
    },
  });
}
