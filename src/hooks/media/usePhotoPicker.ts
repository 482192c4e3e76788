import { noop } from 'es-toolkit/function';
import { HOUSE, type Visibility } from '../../../domain/media/media';
import { usePlatform } from '../../context/platform';
import { addPickedFile, sendPickedFile } from '../../stores/uploads';
import { useOwner } from '../accounts/useSession';
import { useAction } from '../data/useAction';

/** `house` is for staff: public pictures that belong to Hairpin and not to whoever uploads them. */
export type PhotoUse = Visibility | 'house';

interface PhotoPicker {
  pick: (limit: number) => void;
  retry: (url: string) => void;
}

/** Picks photos, hands over their URLs at once, and uploads them meanwhile. */
export function usePhotoPicker(use: PhotoUse, onPicked: (urls: string[]) => void): PhotoPicker {
  const { files, media } = usePlatform();
  const uid = useOwner();
  const name =
    use === 'house'
      ? ({ ownerId: HOUSE, visibility: 'public' } as const)
      : { ownerId: uid, visibility: use };
  // A failure shows on the photo's own tile.
  const send = (url: string): void => void sendPickedFile(media, uid, url).catch(noop);

  const picking = useAction({
    worksOffline: true,
    run: async (limit: number) =>
      (await files.pickPhotos(limit)).slice(0, limit).map(file => addPickedFile(uid, file, name)),
    onDone(urls) {
      if (urls.length > 0) onPicked(urls);
      urls.forEach(send);
    },
  });
  return { pick: picking.start, retry: send };
}
