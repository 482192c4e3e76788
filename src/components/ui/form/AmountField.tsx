import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { yuan } from '../../../../domain/core/figures';
import { amountProblem, parseAmount } from '../../../../domain/input/amount';
import { useLocale } from '../../../hooks/useLocale';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps<Typed extends FieldValues, Values> extends TextFieldProps<
  Typed,
  Values
> {
  /** Writes the amount with its unit. Money, unless told otherwise. */
  show?: (amount: number) => string;
}

/** A field for money or distance. It echoes what it understood of `3万5`, or says why it did not. */
export function AmountField<Typed extends FieldValues, Values>({
  show = yuan,
  hint,
  ...field
}: AmountFieldProps<Typed, Values>): ReactNode {
  const { t } = useLocale();
  const typed = String(useWatch({ control: field.control, name: field.name }) ?? '').trim();
  const amount = parseAmount(typed);
  const reading =
    amount === null
      ? t(`errors.${amountProblem(typed)}`)
      : Number.isInteger(amount)
        ? `= ${show(amount)}`
        : t('errors.amountNotWhole');
  // A number pad has no 万, so this keyboard opens on digits and can switch to words.
  return (
    <TextField
      figures
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      hint={/^\d{0,4}$/.test(typed) ? hint : reading}
      {...field}
    />
  );
}
