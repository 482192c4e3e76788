import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panel, space, type Ink } from '../../constants/theme';
import { Column, Inline } from './Stack';
import { Txt } from './Txt';

export interface Fact {
  label: string;
  value: string;
  icon?: LucideIcon;
  ink?: Ink;
}

/** Two columns of small cards. */
export function FactCards({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, icon: Icon, ink }) => (
        <Column key={label} gap="xs" style={styles.card}>
          <Inline gap="xs">
            {Icon && <Icon size={14} color={colors.soft} />}
            <Txt kind="caption" ink="soft">
              {label}
            </Txt>
          </Inline>
          <Txt kind="price" ink={ink}>
            {value}
          </Txt>
        </Column>
      ))}
    </View>
  );
}

/** Labels on the left and figures on the right, as on a receipt. */
export function FactLines({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Column gap="row">
      {facts.map(({ label, value, ink }) => (
        <Inline key={label} spread gap="md">
          <Txt ink="soft" style={styles.label}>
            {label}
          </Txt>
          <Txt kind={/\d/.test(value) ? 'figure' : 'label'} ink={ink} style={styles.value}>
            {value}
          </Txt>
        </Inline>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: { ...panel, flexBasis: '40%', flexGrow: 1, padding: space.row },
  label: { maxWidth: '60%' },
  value: { flexShrink: 1, textAlign: 'right' },
});
