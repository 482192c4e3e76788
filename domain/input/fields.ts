import { z } from 'zod';
import type { ErrorCode, ErrorValues, RefusalBody } from '../core/errors';
import { amountProblem, parseAmount } from './amount';

// Each schema takes what a rider types as well as its own output, so form and server share it.

/** Options for `refine` that show an error code's sentence under a field. */
export function because(
  code: ErrorCode,
  values?: ErrorValues,
  field?: string,
): { params: RefusalBody; path: string[] } {
  return { params: { code, values }, path: field ? [field] : [] };
}

/** Fails a `transform` with an error code. */
export function reject(context: z.RefinementCtx, code: ErrorCode): never {
  context.addIssue({ code: 'custom', ...because(code) });
  return z.NEVER;
}

type Typed<Output> = z.ZodType<Output, string | number>;

const typed = z.union([z.string().max(40), z.number()]);

/** A whole number of yuan, kilometres or the like. */
export function amountField(min: number, max: number): Typed<number> {
  return typed
    .transform((value, context) =>
      typeof value === 'number'
        ? value
        : (parseAmount(value) ?? reject(context, amountProblem(value))),
    )
    .pipe(z.number().min(min).max(max).refine(Number.isInteger, because('amountNotWhole')));
}

/** A figure that may have decimals, typed with or without its unit, which is a pattern. */
export function measureField(max: number, unit: string): Typed<number> {
  const suffix = new RegExp(`\\s*(${unit})$`, 'i');
  return typed
    .transform((value, context) => {
      if (typeof value === 'number') return value;
      const text = value
        .normalize('NFKC')
        .trim()
        .replace(suffix, '')
        .replace(/。|,(?=\d\d?$)/, '.');
      if (text === '') return reject(context, 'required');
      // Where a thousand is out of range, 1.152 can only be a decimal.
      if (max < 1000 && /^(\d+\.?\d*|\.\d+)$/.test(text)) return Number(text);
      return parseAmount(text) ?? reject(context, 'figureUnclear');
    })
    .pipe(z.number().min(0).max(max));
}

/** Lets a typed field stay empty, which reads as null. */
export function orBlank<Output>(
  field: Typed<Output>,
): z.ZodType<Output | null, string | number | null> {
  return typed
    .nullable()
    .transform(value => (typeof value === 'string' && value.trim() === '' ? null : value))
    .pipe(field.nullable());
}

export function textField(min: number, max: number): z.ZodString {
  return z.string().trim().min(min).max(max);
}

/** A word that has to be typed before something grave goes ahead. */
export function confirmationField(word: string): z.ZodString {
  return z
    .string()
    .refine(
      text => text.normalize('NFKC').trim().toUpperCase() === word,
      because('confirmationWrong', { word }),
    );
}
