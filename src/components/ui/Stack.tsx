import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { panel, space } from '../../constants/theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: StackProps): ReactNode {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...rest} />;
}

export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column
      style={[
        styles.inline,
        { columnGap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

export function Card({ gap = 'row', style, ...rest }: StackProps): ReactNode {
  return <Column gap={gap} style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { ...panel, padding: space.md },
});
