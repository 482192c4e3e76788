import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tints, type Tone } from '../../constants/theme';
import { Txt } from './Txt';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status or a tag, in words. */
export function Pill({ label, tone = 'soft', icon: Icon }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
      {Icon && <Icon size={13} color={colors[tone]} />}
      <Txt kind="tag" ink={tone} numberOfLines={1}>
        {label}
      </Txt>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Txt kind="tag" ink="onAccent">
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    marginVertical: 2,
    borderRadius: radii.pill,
  },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
