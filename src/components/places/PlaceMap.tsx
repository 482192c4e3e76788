import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { frameAround } from '../../../domain/places/frame';
import type { Point } from '../../../domain/places/geo';
import { colors, panel, radii, space, type Tone } from '../../constants/theme';
import { usePlatform } from '../../context/platform';
import { useLocale } from '../../hooks/useLocale';
import type { DrawnPin, MapViewProps } from '../../types/places';
import { IconButton } from '../ui';

export interface MapPin extends Omit<DrawnPin, 'color' | 'selected'> {
  tone?: Exclude<Tone, 'soft'> | 'text';
}

export interface PlaceMapProps extends Partial<
  Pick<MapViewProps, 'lines' | 'me' | 'onSelect' | 'onPick'>
> {
  label: string;
  pins?: readonly MapPin[];
  selectedId?: string | null;
  /** What to keep in view, if not the pins and lines. */
  fit?: readonly Point[];
  /** Without it, the map takes the room that is left. */
  height?: number;
}

const PALETTE = { line: colors.accent, rim: colors.text, mark: colors.onAccent };
const NONE: never[] = [];

/** A map that keeps its content in view until the rider moves it, and then offers the way back. */
export function PlaceMap({
  pins = NONE,
  lines = NONE,
  me = null,
  selectedId,
  fit,
  height,
  ...rest
}: PlaceMapProps): ReactNode {
  const { t } = useLocale();
  const { MapView } = usePlatform();
  const [moved, setMoved] = useState(false);
  const content = fit ?? [...pins, ...lines.flat()];
  const { lat, lng, latSpan, lngSpan } = frameAround(content.length === 0 && me ? [me] : content);
  const frame = useMemo(() => ({ lat, lng, latSpan, lngSpan }), [lat, lng, latSpan, lngSpan]);

  return (
    <View style={[styles.map, height ? { height } : styles.fill]}>
      <MapView
        {...rest}
        frame={moved ? null : frame}
        pins={pins.map(pin => ({
          ...pin,
          color: colors[pin.tone ?? 'accent'],
          selected: pin.id === selectedId,
        }))}
        lines={lines}
        me={me}
        palette={PALETTE}
        onMove={() => setMoved(true)}
      />
      {moved && (
        <View style={styles.corner}>
          <IconButton icon={Scan} label={t('places.recentre')} onPress={() => setMoved(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...panel, borderRadius: radii.lead, overflow: 'hidden' },
  fill: { flex: 1 },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
});
