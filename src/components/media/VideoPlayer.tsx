import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useId, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { usePlatform } from '../../context/platform';
import { usePlayback } from '../../hooks/media/usePlayback';
import { useLocale } from '../../hooks/useLocale';
import { passSpeaker } from '../../stores/playback';
import { videoPage } from '../../utils/videoPage';
import { Column, Note, Tap } from '../ui';
import { Picture } from './Picture';
import { PlayDisc } from './PlayDisc';

export interface VideoPlayerProps {
  url: string;
  title: string;
  coverUrl?: string | null;
  /** Plays in the web view, in place of the system's player. */
  inWebView?: boolean;
}

interface SurfaceProps {
  uri: string;
  title: string;
  onFail: () => void;
}

function SystemSurface({ uri, title, onFail }: SurfaceProps): ReactNode {
  const player = useVideoPlayer({ uri });
  const started = useRef(false);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFail();
    // It is ready again after each seek, which must not end a pause.
    if (status !== 'readyToPlay' || started.current) return;
    started.current = true;
    player.play();
  });
  return (
    <VideoView
      player={player}
      aria-label={title}
      playsInline
      fullscreenOptions={{ enable: true }}
      style={styles.surface}
    />
  );
}

function WebSurface({ uri, title, onFail }: SurfaceProps): ReactNode {
  const { WebView } = usePlatform();
  return <WebView html={videoPage(uri)} title={title} onMessage={onFail} />;
}

/** A cover that turns into the video when pressed. Nothing is fetched before that. */
export function VideoPlayer({ url, title, coverUrl, inWebView }: VideoPlayerProps): ReactNode {
  const { t } = useLocale();
  const { media } = usePlatform();
  const holder = useId() + url;
  const { phase } = usePlayback(holder);
  const Surface = inWebView ? WebSurface : SystemSurface;
  const start = (): void => passSpeaker(holder, 'playing');

  return (
    <Column gap="sm">
      <View style={styles.frame}>
        {phase === 'playing' ? (
          <Surface
            uri={media.get(url).uri}
            title={title}
            onFail={() => passSpeaker(holder, 'failed')}
          />
        ) : (
          <Tap aria-label={t('playback.play', { title })} onPress={start} style={styles.cover}>
            {!!coverUrl && (
              <Picture url={coverUrl} size="gallery" style={StyleSheet.absoluteFill} />
            )}
            <PlayDisc phase={phase} size={60} />
          </Tap>
        )}
      </View>
      {phase === 'failed' && (
        <Note
          tone="bad"
          text={t('playback.videoFailed')}
          action={{ label: t('common.retry'), onPress: start }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  surface: { width: '100%', height: '100%' },
});
