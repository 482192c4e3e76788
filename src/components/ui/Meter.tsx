import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type Tone } from '../../constants/theme';

/** A bar filled to `share`, from 0 to 1. Say the figure in words beside it. */
export function Meter({ share, tone = 'accent' }: { share: number; tone?: Tone }): ReactNode {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.pill },
});
