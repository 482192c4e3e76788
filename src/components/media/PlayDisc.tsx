import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, TOUCH } from '../../constants/theme';
import type { Playback } from '../../stores/playback';

export function PlayDisc({
  phase,
  size = TOUCH,
}: {
  phase: Playback['phase'];
  size?: number;
}): ReactNode {
  const Icon = phase === 'playing' ? Pause : Play;
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      {phase === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon size={size * 0.4} color={colors.onAccent} fill={colors.onAccent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
