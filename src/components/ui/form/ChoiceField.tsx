import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { Inline } from '../Stack';
import type { Option } from '../Tabs';
import { FieldFrame, type FieldProps } from './Field';

export interface ChoiceFieldProps<Typed extends FieldValues, Values> extends FieldProps<
  Typed,
  Values
> {
  options: readonly Option<string | number | boolean | null>[];
}

/** One of a few options, all in view. */
export function ChoiceField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Typed, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Inline wrap role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            active={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
