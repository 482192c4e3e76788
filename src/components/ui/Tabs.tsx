import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <View style={styles.bar}>
      <Rail>
        <Inline role="tablist" gap="lg">
          {tabs.map(tab => (
            <Tap
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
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
