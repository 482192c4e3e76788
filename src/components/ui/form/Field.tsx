import { Children, type ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';
import { Column } from '../Stack';
import { Txt } from '../Txt';

/** What every field takes. */
export interface FieldProps<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>;
  name: Path<Typed>;
  label: string;
  hint?: string;
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above, and under it an error or else a hint. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
      <Txt kind="tag" ink="soft">
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt kind="caption" ink="bad" role="alert">
          {error}
        </Txt>
      ) : (
        !!hint && (
          <Txt kind="caption" ink="dim">
            {hint}
          </Txt>
        )
      )}
    </View>
  );
}

export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(children, child => (
        <Column fill>{child}</Column>
      ))}
    </View>
  );
}

/** The box that holds a field's value. */
export const fieldBox = {
  minHeight: 48,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  paddingHorizontal: space.row,
  borderRadius: radii.input,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.card,
} as const;

const styles = StyleSheet.create({
  frame: { gap: 6 },
  pair: { flexDirection: 'row', gap: space.row },
});
