import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { issueText } from '../../utils/errorText';

/** The form library's own adapter is CommonJS, which makes Metro bundle that library twice. */
export function schemaResolver<Typed extends FieldValues, Values>(
  schema: z.ZodType<Values, Typed>,
): Resolver<Typed, unknown, Values> {
  return typed => {
    const parsed = schema.safeParse(typed, { error: issueText });
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors: FieldErrors<Typed> = {};
    for (const { path, code, message } of parsed.error.issues) {
      const name = path.join('.') || 'form';
      if (!get(errors, name)) set(errors, name, { type: code, message });
    }
    return { values: {}, errors };
  };
}
