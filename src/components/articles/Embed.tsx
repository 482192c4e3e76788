import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { ZoomablePhoto } from '../media/Gallery';
import { SoundList } from '../media/SoundList';
import { VideoPlayer } from '../media/VideoPlayer';
import { Column, Txt } from '../ui';

/** A sound, a video or, for any other `kind`, a photo. */
export function Embed({
  url,
  kind,
  caption,
  coverUrl,
}: {
  url: string;
  kind?: string;
  caption: string;
  coverUrl: string | null;
}): ReactNode {
  const { t } = useLocale();
  if (kind === 'audio')
    return <SoundList clips={[{ url, title: caption || t('playback.sound') }]} />;
  return (
    <Column gap="sm">
      {kind === 'video' ? (
        <VideoPlayer url={url} coverUrl={coverUrl} title={caption || t('playback.video')} />
      ) : (
        <ZoomablePhoto urls={[url]} index={0} size="gallery" style={styles.photo} />
      )}
      {!!caption && (
        <Txt kind="caption" ink="soft" centered>
          {caption}
        </Txt>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.input, overflow: 'hidden' },
});
