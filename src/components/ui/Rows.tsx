import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panel, radii, space } from '../../constants/theme';
import { CountBadge } from './Pill';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface RowContent {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  destructive?: boolean;
}

export interface RowProps extends RowContent {
  value?: string;
  count?: number;
  onPress?: () => void;
  /** Stands in place of the chevron. It may be a control only if the row itself is not one. */
  trailing?: ReactNode;
}

function Content({ label, detail, icon: Icon, leading, destructive }: RowContent): ReactNode {
  return (
    <>
      {leading ?? (Icon && <Icon size={20} color={destructive ? colors.bad : colors.accent} />)}
      <Column style={styles.words}>
        <Txt kind="label" ink={destructive ? 'bad' : 'text'}>
          {label}
        </Txt>
        {!!detail && (
          <Txt kind="caption" ink="soft">
            {detail}
          </Txt>
        )}
      </Column>
    </>
  );
}

export function Row({ value, count = 0, onPress, trailing, ...content }: RowProps): ReactNode {
  const inner = (
    <>
      <Content {...content} />
      {!!value && (
        <Txt ink="soft" numberOfLines={1} style={styles.value}>
          {value}
        </Txt>
      )}
      <CountBadge count={count} />
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.dim} />)}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {inner}
    </Tap>
  ) : (
    <View style={styles.row}>{inner}</View>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...content
}: RowContent & { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  return (
    <Tap role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <Content {...content} />
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {!!title && (
        <Txt kind="eyebrow" ink="dim" role="heading">
          {title}
        </Txt>
      )}
      <View style={styles.group}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { ...panel, overflow: 'hidden' },
  // Every row has a line on top, and this hides the first one.
  rows: { marginTop: -1 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.text },
});
