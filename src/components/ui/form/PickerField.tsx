import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { startOfDay } from '../../../../domain/core/time';
import { cityName } from '../../../../domain/places/cities';
import { colors } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { showTime } from '../../../utils/dates';
import { CalendarSheet } from '../sheets/CalendarSheet';
import { CitySheet } from '../sheets/CitySheet';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { fieldBox, FieldFrame, type FieldProps } from './Field';

export interface PickerFieldProps<Typed extends FieldValues, Values> extends FieldProps<
  Typed,
  Values
> {
  show: (value: string) => string;
  sheet: (choice: {
    value: string;
    onChange: (value: string) => void;
    onClose: () => void;
  }) => ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  show,
  sheet,
}: PickerFieldProps<Typed, Values>): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const value = String(field.value ?? '');
  const shown = value === '' ? t('common.choose') : show(value);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Tap
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, fieldState.invalid && styles.invalid]}
      >
        <Txt
          kind="prose"
          ink={value === '' ? 'dim' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {shown}
        </Txt>
        <ChevronDown size={18} color={colors.soft} />
      </Tap>
      {open && sheet({ value, onChange: field.onChange, onClose: () => setOpen(false) })}
    </FieldFrame>
  );
}

export function CityField<Typed extends FieldValues, Values>(
  field: FieldProps<Typed, Values>,
): ReactNode {
  const { language } = useLocale();
  return (
    <PickerField
      {...field}
      show={code => cityName(language, code)}
      sheet={choice => <CitySheet {...choice} />}
    />
  );
}

export function DateField<Typed extends FieldValues, Values>({
  first,
  last,
  ...field
}: FieldProps<Typed, Values> & { first: string; last: string }): ReactNode {
  return (
    <PickerField
      {...field}
      show={day => showTime(startOfDay(day), 'date')}
      sheet={choice => <CalendarSheet title={field.label} first={first} last={last} {...choice} />}
    />
  );
}

const styles = StyleSheet.create({
  box: fieldBox,
  invalid: { borderColor: colors.bad },
  value: { flex: 1 },
});
