import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import NativeMap, { Marker, Polyline, type Region } from 'react-native-maps';
import { CHINA, type Frame } from '../domain/places/frame';
import type { MapViewProps } from '../src/types/places';
import { fromMap, toMap } from './mapDatum';

const CENTRED = { x: 0.5, y: 0.5 };

function regionOf(frame: Frame): Region {
  return { ...toMap(frame), latitudeDelta: frame.latSpan, longitudeDelta: frame.lngSpan };
}

export function MapView({
  label,
  frame,
  pins,
  lines,
  me,
  palette,
  onMove,
  onSelect,
  onPick,
}: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  const [initialRegion] = useState(() => regionOf(frame ?? CHINA));
  const [ready, setReady] = useState(false);
  const drawn = useMemo(() => lines.map(line => line.map(toMap)), [lines]);

  useEffect(() => {
    if (ready && frame) map.current?.animateToRegion(regionOf(frame), 300);
  }, [ready, frame]);

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={label}
      style={styles.map}
      userInterfaceStyle="dark"
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPanDrag={onMove}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPick?.(fromMap(nativeEvent.coordinate))
      }
      onPoiClick={({ nativeEvent }) => onPick?.(fromMap(nativeEvent.coordinate))}
    >
      {drawn.map((coordinates, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={palette.line}
          strokeWidth={4}
        />
      ))}
      {pins.map(pin => (
        <Marker
          key={pin.id}
          coordinate={toMap(pin)}
          title={pin.label}
          anchor={CENTRED}
          zIndex={pin.selected ? 2 : 1}
          onPress={() => onSelect?.(pin.id)}
        >
          <View
            style={[
              styles.pin,
              pin.selected && styles.selected,
              {
                backgroundColor: pin.color,
                borderColor: pin.selected ? palette.rim : palette.mark,
              },
            ]}
          >
            <Text allowFontScaling={false} style={[styles.mark, { color: palette.mark }]}>
              {pin.mark}
            </Text>
          </View>
        </Marker>
      ))}
      {me && (
        <Marker coordinate={toMap(me)} anchor={CENTRED} zIndex={0}>
          <View style={[styles.me, { backgroundColor: palette.line, borderColor: palette.rim }]} />
        </Marker>
      )}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: {
    width: 26,
    height: 26,
    borderRadius: 17,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { width: 34, height: 34 },
  mark: { fontSize: 12, fontWeight: '800' },
  me: { width: 18, height: 18, borderRadius: 9, borderWidth: 3 },
});
