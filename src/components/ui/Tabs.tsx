import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { colors, space, TOUCH } from '../../constants/theme';
import { CountBadge } from './Pill';
import { Rail } from './Rail';
import { Inline } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface TabsProps<Value> {
  tabs: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
  const rail = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const current = tabs.findIndex(tab => tab.value === value);
  const start = tabs
    .filter((_, index) => index < current)
    .reduce((sum, tab) => sum + (widths[tab.value] ?? 0) + space.lg, 0);
  // Keeps the current tab in view, with enough of the one before it to tap.
  useEffect(() => {
    rail.current?.scrollTo({ x: Math.max(0, start - 2 * TOUCH) });
  }, [start]);

  return (
    <View style={styles.bar}>
      <Rail ref={rail}>
        <Inline role="tablist" gap="lg">
          {tabs.map(tab => (
            <Tap
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidths(known => ({ ...known, [tab.value]: layout.width }))
              }
              style={[styles.tab, tab.value === value && styles.current]}
            >
              <Txt kind="label" ink={tab.value === value ? 'text' : 'soft'}>
                {tab.label}
              </Txt>
              <CountBadge count={tab.count ?? 0} />
            </Tap>
          ))}
        </Inline>
      </Rail>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: colors.hairline },
  tab: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderBottomWidth: 2,
    borderColor: colors.clear,
  },
  current: { borderColor: colors.accent },
});
