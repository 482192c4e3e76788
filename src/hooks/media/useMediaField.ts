import { noop } from 'es-toolkit/function/noop';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useStore } from 'zustand';
import { HOUSE, mediaUrlsIn, type Visibility } from '../../../domain/media/media';
import { usePlatform } from '../../context/platform';
import { addPickedFile, sendPickedFile, uploadProgress } from '../../stores/uploads';
import { errorText } from '../../utils/errorText';
import { useOwner } from '../accounts/useSession';
import { useAction } from '../data/useAction';

export interface MediaChoice {
  kind: 'photo' | 'audio' | 'video';
  /** `house` is for staff: public media that belongs to Hairpin and not to whoever uploads it. */
  use: Visibility | 'house';
  max: number;
}

interface MediaPicker {
  pick: () => void;
  retry: (url: string) => void;
}

/** Picks files, hands over their URLs at once, and uploads them meanwhile. */
export function useMediaPicker(
  { kind, use, max }: MediaChoice,
  onPicked: (urls: string[]) => void,
): MediaPicker {
  const { files, media } = usePlatform();
  const uid = useOwner();
  const name =
    use === 'house'
      ? ({ ownerId: HOUSE, visibility: 'public' } as const)
      : { ownerId: uid, visibility: use };
  // A failure shows beside the file, and again when the form is sent.
  const send = (url: string): void => void sendPickedFile(media, uid, url).catch(noop);

  const picking = useAction({
    worksOffline: true,
    run: async () =>
      (await (kind === 'photo' ? files.pickPhotos(max) : files.pickFile(`${kind}/*`)))
        .slice(0, max)
        .map(file => addPickedFile(uid, file, name)),
    onDone(urls) {
      if (urls.length > 0) onPicked(urls);
      urls.forEach(send);
    },
  });
  return { pick: picking.start, retry: send };
}

interface MediaField extends MediaPicker {
  urls: string[];
  remove: (url: string) => void;
  moveTo: (url: string, index: number) => void;
  error: string | undefined;
}

/** A form value that is a list of media URLs, or else one URL or null. */
export function useMediaField<Typed extends FieldValues, Values>(
  control: Control<Typed, unknown, Values>,
  name: Path<Typed>,
  choice: MediaChoice,
): MediaField {
  const { field, fieldState } = useController({ control, name });
  const urls = mediaUrlsIn(field.value);
  const failure = useStore(uploadProgress, state =>
    urls.map(url => state[url]).find(progress => progress instanceof Error),
  );
  const set = (next: string[]): void =>
    field.onChange(Array.isArray(field.value) ? next : (next[0] ?? null));
  const without = (url: string): string[] => urls.filter(other => other !== url);
  return {
    ...useMediaPicker({ ...choice, max: choice.max - urls.length }, picked =>
      set([...urls, ...picked]),
    ),
    urls,
    remove: url => set(without(url)),
    moveTo: (url, index) =>
      set([...without(url).slice(0, index), url, ...without(url).slice(index)]),
    error: fieldState.error?.message ?? (failure && errorText(failure)),
  };
}
