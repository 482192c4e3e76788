import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';
import { frameAround, narrowing } from '../../../domain/places/frame';
import { decodeLine, thin } from '../../../domain/places/lines';
import { colors, tints } from '../../constants/theme';

const GRID = [-60, -40, -20, 0, 20, 40, 60].map(at => `M${at} -90V90M-90 ${at}H90`).join('');

function plot(polyline: string): [x: number, y: number][] {
  const line = thin(decodeLine(polyline), 120);
  const frame = frameAround(line);
  const scale = 100 / Math.max(frame.latSpan, frame.lngSpan * narrowing(frame));
  return line.map(({ lat, lng }) => [
    (lng - frame.lng) * narrowing(frame) * scale,
    (frame.lat - lat) * scale,
  ]);
}

/** The shape of a ride or a route, which stands in a row where other things have a photo. */
export function LineSketch({ polyline }: { polyline: string }): ReactNode {
  const points = useMemo(() => plot(polyline), [polyline]);
  const ends = [
    [points.at(-1), colors.caution],
    [points[0], colors.good],
  ] as const;
  return (
    <View aria-hidden style={styles.sketch}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <Path d={GRID} stroke={colors.hairline} strokeWidth={0.6} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Polyline points={points.join(' ')} stroke={tints.accent} strokeWidth={8} />
          <Polyline points={points.join(' ')} stroke={colors.accent} strokeWidth={2.2} />
        </G>
        {ends.map(
          ([end, fill]) => end && <Circle key={fill} cx={end[0]} cy={end[1]} r={3.2} fill={fill} />,
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sketch: { position: 'absolute', inset: 0, backgroundColor: colors.sunken },
});
