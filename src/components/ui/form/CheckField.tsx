import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors, space, TOUCH } from '../../../constants/theme';
import { Column } from '../Stack';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import type { FieldProps } from './Field';

export function CheckField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
}: FieldProps<Typed, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const checked = field.value === true;
  const Icon = checked ? SquareCheck : Square;
  return (
    <Column>
      <Tap
        role="checkbox"
        aria-checked={checked}
        onPress={() => field.onChange(!checked)}
        style={styles.row}
      >
        <Icon size={22} color={checked ? colors.accent : colors.soft} />
        <Txt style={styles.label}>{label}</Txt>
      </Tap>
      {fieldState.error && (
        <Txt kind="caption" ink="bad" role="alert">
          {fieldState.error.message}
        </Txt>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
