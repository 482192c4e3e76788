import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panel, radii, space } from '../../constants/theme';
import { CountBadge } from './Pill';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Tile {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  count?: number;
}

/** Ways in to other screens: up to five in a row, and more than that in rows of four. */
export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactNode {
  const columnCount = tiles.length <= 5 ? tiles.length : 4;
  const isCompact = columnCount === 5;
  const width = `${100 / columnCount}%` as const;
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon: Icon, onPress, count = 0 }) => (
        <Tap key={label} aria-label={label} onPress={onPress} style={[styles.tile, { width }]}>
          <View style={[styles.plate, isCompact && styles.compactPlate]}>
            <Icon size={24} color={colors.accent} strokeWidth={1.8} />
            <View style={styles.count}>
              <CountBadge count={count} />
            </View>
          </View>
          <Txt kind="tag" centered style={isCompact && styles.compactLabel}>
            {label}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.row, marginHorizontal: -space.row },
  tile: { alignItems: 'center', gap: 6 },
  plate: {
    ...panel,
    width: 54,
    height: 54,
    borderRadius: radii.shelf,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactPlate: { width: 48, height: 48 },
  compactLabel: { fontSize: 11 },
  count: { position: 'absolute', top: -4, right: -4 },
});
