import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panel, TOUCH } from '../../constants/theme';
import { CountBadge } from './Pill';
import { Tap } from './Tap';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Leaves out the tile behind the icon. */
  bare?: boolean;
  /** Fills the icon with this colour. */
  fill?: string;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  bare,
  fill,
  count = 0,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.target, !bare && styles.tile]}
    >
      <Icon size={20} color={fill ?? (bare ? colors.soft : colors.text)} fill={fill ?? 'none'} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  tile: { ...panel, borderRadius: 14 },
  count: { position: 'absolute', top: -4, right: -4 },
});
