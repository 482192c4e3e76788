import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { PhotoSize } from '../../../domain/media/media';
import { usePlatform } from '../../context/platform';
import { pickedFilesStore } from '../../stores/uploads';
import { useOwner } from '../accounts/useSession';

/** Where to load a picture from: the phone's own copy if it was picked here, and otherwise the media store. */
export function usePictureSource(url: string | null, size: PhotoSize): ImageSource | null {
  const { media, files } = usePlatform();
  const picked = useStore(pickedFilesStore(useOwner()), state =>
    url ? state.files[url] : undefined,
  );
  const stored = useMemo(() => (url ? media.get(url, size) : null), [media, url, size]);
  const [resolved, setResolved] = useState<{ of: unknown; source: ImageSource }>();

  useEffect(() => {
    const resolving = picked
      ? files.uriOf(picked).then(uri => ({ uri }))
      : stored?.authorize?.().then(headers => ({ uri: stored.uri, headers }));
    // A picture that cannot be had leaves its placeholder, like one that fails to load.
    resolving?.then(source => setResolved({ of: stored, source }), console.warn);
  }, [files, picked, stored]);

  if (!picked && !stored?.authorize) return stored;
  return resolved?.of === stored ? resolved.source : null;
}
