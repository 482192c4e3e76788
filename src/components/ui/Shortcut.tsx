import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, TOUCH } from '../../constants/theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  active?: boolean;
  onPress: () => void;
}

/** An icon over its label: a lesser action that leaves a footer's width to the main one. */
export function Shortcut({ icon: Icon, label, active, onPress }: ShortcutProps): ReactNode {
  const ink = active ? 'accent' : 'text';
  return (
    <Tap onPress={onPress} style={styles.target}>
      <Icon size={20} color={colors[ink]} />
      <Txt kind="caption" ink={ink}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
