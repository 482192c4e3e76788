import AudioLines from 'lucide-react-native/icons/audio-lines';
import ListVideo from 'lucide-react-native/icons/list-video';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { usePlatform } from '../../context/platform';
import { usePlayback } from '../../hooks/media/usePlayback';
import { useLocale } from '../../hooks/useLocale';
import { passSpeaker, pauseOrResumeSound, playSound, seekSound } from '../../stores/playback';
import { Button, Card, Column, Inline, Note, Tap, Txt } from '../ui';
import { PlayDisc } from './PlayDisc';
import { SeekBar } from './SeekBar';

export interface Clip {
  url: string;
  title: string;
  detail?: string;
}

function SoundRow({
  clip: { title, detail },
  holder,
  onStart,
}: {
  clip: Clip;
  holder: string;
  onStart: () => void;
}): ReactNode {
  const { t } = useLocale();
  const { phase, position, duration } = usePlayback(holder);
  const presses = {
    idle: onStart,
    failed: onStart,
    loading: () => passSpeaker(null),
    playing: pauseOrResumeSound,
    paused: pauseOrResumeSound,
  };
  const sounding = phase === 'playing' || phase === 'loading';

  return (
    <Card gap="xs" style={styles.row}>
      <Tap
        aria-label={t(sounding ? 'playback.pause' : 'playback.play', { title })}
        onPress={presses[phase]}
      >
        <Inline gap="row">
          <PlayDisc phase={phase} />
          <Column fill>
            <Txt kind="label">{title}</Txt>
            {!!detail && (
              <Txt kind="caption" ink="soft">
                {detail}
              </Txt>
            )}
          </Column>
          <AudioLines size={22} color={sounding ? colors.accent : colors.dim} />
        </Inline>
      </Tap>
      {duration > 0 && (
        <SeekBar
          label={t('playback.position', { title })}
          position={position}
          duration={duration}
          onSeek={seekSound}
        />
      )}
      {phase === 'failed' && (
        <Note
          tone="bad"
          text={t('playback.soundFailed')}
          action={{ label: t('common.retry'), onPress: onStart }}
        />
      )}
    </Card>
  );
}

/** A player for each clip. Nothing is fetched until one is pressed. */
export function SoundList({ clips }: { clips: readonly Clip[] }): ReactNode {
  const { t } = useLocale();
  const { media } = usePlatform();
  const listId = useId();
  const holderOf = ({ url, title }: Clip): string => [listId, url, title].join();

  // Clips may come and go while one plays, and only one that is still shown may follow it.
  const shown = useRef(clips);
  useEffect(() => {
    shown.current = clips;
  });
  const playOnFrom = (clip: Clip | undefined): void => {
    if (!clip) return;
    playSound(holderOf(clip), media.get(clip.url).uri, () =>
      playOnFrom(shown.current[shown.current.map(holderOf).lastIndexOf(holderOf(clip)) + 1]),
    );
  };

  return (
    <Column gap="sm">
      {clips.map(clip => (
        <SoundRow
          key={holderOf(clip)}
          clip={clip}
          holder={holderOf(clip)}
          onStart={() => playSound(holderOf(clip), media.get(clip.url).uri)}
        />
      ))}
      {clips.length > 1 && (
        <Button
          look="outline"
          icon={ListVideo}
          label={t('playback.playAll')}
          onPress={() => playOnFrom(clips[0])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.row },
});
