import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tints, TOUCH } from '../../constants/theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface ChipProps {
  label: string;
  onPress: () => void;
  active?: boolean;
  icon?: LucideIcon;
  /** It opens a sheet, and shows an arrow to say so. */
  opens?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  active = false,
  icon: Icon,
  opens,
  role = 'button',
  disabled,
}: ChipProps): ReactNode {
  const ink = active ? 'accent' : 'text';
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : active}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, active && styles.active]}>
        {Icon && <Icon size={14} color={colors[ink]} />}
        <Txt kind="tag" ink={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Txt>
        {opens && <ChevronDown size={14} color={active ? colors.accent : colors.soft} />}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 32,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.row,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  label: { fontVariant: ['tabular-nums'] },
  active: { borderColor: colors.accent, backgroundColor: tints.accent },
});
