import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, space, tints, TOUCH, type Ink } from '../../constants/theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

const INKS = {
  primary: 'onAccent',
  outline: 'text',
  tinted: 'accent',
  plain: 'accent',
  refusal: 'bad',
  danger: 'onAccent',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon: Icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactNode {
  const ink = INKS[look];
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[look], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && <Icon size={18} color={colors[ink]} />
      )}
      <Txt kind="label" ink={ink} centered style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.gutter,
    borderRadius: radii.pill,
  },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.row },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  tinted: { backgroundColor: tints.accent },
  plain: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: space.xs },
  refusal: { borderWidth: 1, borderColor: colors.bad },
  danger: { backgroundColor: colors.bad },
});
