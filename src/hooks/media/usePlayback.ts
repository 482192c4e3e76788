import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { passSpeaker, playbackStore, SILENCE, type Playback } from '../../stores/playback';

/** How one player stands. It falls silent when another starts, and when its screen is left. */
export function usePlayback(holder: string): Playback {
  useFocusEffect(
    useCallback(
      () => () => {
        if (playbackStore.getState().holder === holder) passSpeaker(null);
      },
      [holder],
    ),
  );
  return useStore(playbackStore, playback => (playback.holder === holder ? playback : SILENCE));
}
