import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, tints, TOUCH, type Tone } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Inline } from './Stack';
import { Txt } from './Txt';

export interface NoteProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
}

/** A tinted line of advice, caution or failure. */
export function Note({ text, tone = 'soft', icon, action }: NoteProps): ReactNode {
  const Icon = icon ?? (tone === 'bad' || tone === 'caution' ? CircleAlert : Info);
  return (
    <Inline
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: tints[tone] }]}
    >
      <Icon size={18} color={colors[tone]} />
      <Txt ink={tone} style={styles.text}>
        {text}
      </Txt>
      {action && <Button look="plain" {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: TOUCH, paddingHorizontal: space.row, borderRadius: radii.input },
  text: { flex: 1, paddingVertical: 10 },
});
