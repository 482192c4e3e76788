import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radii, TOUCH } from '../../constants/theme';
import { minutesAndSeconds } from '../../utils/minutesAndSeconds';
import { Inline, Meter, Txt } from '../ui';

export interface SeekBarProps {
  label: string;
  /** In seconds. */
  position: number;
  duration: number;
  onSeek: (position: number) => void;
}

const THUMB = 14;

export function SeekBar({ label, position, duration, onSeek }: SeekBarProps): ReactNode {
  const [width, setWidth] = useState(1);
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = Math.min(dragged ?? position, duration);
  const under = (touch: GestureResponderEvent): number =>
    clamp(touch.nativeEvent.locationX / width, 0, 1) * duration;

  return (
    <Inline gap="row">
      <Txt kind="fact">{minutesAndSeconds(shown)}</Txt>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * shown) / duration)}
        aria-valuetext={minutesAndSeconds(shown)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(
            clamp(
              position + duration / (nativeEvent.actionName === 'increment' ? 10 : -10),
              0,
              duration,
            ),
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={touch => setDragged(under(touch))}
        onResponderTerminate={() => setDragged(null)}
        onResponderRelease={touch => {
          onSeek(under(touch));
          setDragged(null);
        }}
        style={styles.target}
      >
        <View style={styles.track}>
          <Meter share={shown / duration} />
          <View style={[styles.thumb, { left: `${(100 * shown) / duration}%` }]} />
        </View>
      </View>
      <Txt kind="fact" ink="soft">
        {minutesAndSeconds(duration)}
      </Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: TOUCH, justifyContent: 'center' },
  track: { justifyContent: 'center', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
