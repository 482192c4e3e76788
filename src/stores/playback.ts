import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { createStore } from 'zustand';
import { SECOND } from '../../domain/core/time';

const LOAD_PATIENCE_MS = 20 * SECOND;

export interface Playback {
  /** Names the one sound or video that may play. */
  holder: string | null;
  phase: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  /** In seconds. */
  position: number;
  duration: number;
}

export const SILENCE: Playback = { holder: null, phase: 'idle', position: 0, duration: 0 };

export const playbackStore = createStore<Playback>(() => SILENCE);

let sound: { player: AudioPlayer; close: () => void } | null = null;

/** Ends whatever is playing, and gives the speaker to `holder`. */
export function passSpeaker(holder: string | null, phase: Playback['phase'] = 'idle'): void {
  sound?.close();
  sound = null;
  playbackStore.setState({ ...SILENCE, holder, phase });
}

export function playSound(holder: string, uri: string, onEnd?: () => void): void {
  passSpeaker(holder, 'loading');
  // The rider pressed Play, so an iPhone's silent switch must not mute it.
  setAudioModeAsync({ playsInSilentMode: true }).catch(console.warn);

  const player = createAudioPlayer({ uri }, { updateInterval: 100 });
  const patience = setTimeout(() => passSpeaker(holder, 'failed'), LOAD_PATIENCE_MS);
  const updates = player.addListener('playbackStatusUpdate', status => {
    const { currentTime: position, duration } = status;
    if (status.error) {
      passSpeaker(holder, 'failed');
    } else if (status.didJustFinish) {
      passSpeaker(null);
      onEnd?.();
    } else if (playbackStore.getState().phase !== 'loading') {
      playbackStore.setState({
        position,
        duration,
        phase: status.playing || status.isBuffering ? 'playing' : 'paused',
      });
    } else if (status.isLoaded) {
      clearTimeout(patience);
      playbackStore.setState({ duration, phase: 'playing' });
      player.play();
    }
  });
  sound = {
    player,
    close() {
      clearTimeout(patience);
      updates.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function pauseOrResumeSound(): void {
  if (playbackStore.getState().phase === 'playing') sound?.player.pause();
  else sound?.player.play();
}

export function seekSound(position: number): void {
  playbackStore.setState({ position });
  sound?.player.seekTo(position).catch(console.warn);
}
