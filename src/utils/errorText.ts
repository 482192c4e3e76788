import type { z } from 'zod';
import { Refusal, type RefusalBody } from '../../domain/core/errors';
import { groupDigits } from '../../domain/core/figures';
import { i18n } from '../locales/i18n';

// A newer server may refuse with a code that this app has no sentence for.
function refusalText({ code, values }: RefusalBody): string {
  return i18n.t([`errors.${code}`, 'errors.unexpected'], { replace: values });
}

/** The sentence that a rider sees for any failure. */
export function errorText(error: unknown): string {
  return refusalText(error instanceof Refusal ? error : { code: 'unexpected' });
}

/** The sentence under a field that breaks its schema. */
export function issueText(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  if (issue.code === 'custom' && issue.params) return refusalText(issue.params as RefusalBody);
  if (issue.input === '' || issue.input === null || issue.input === undefined)
    return t('errors.required');
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return t('errors.invalidInput');
  const kind =
    issue.origin === 'string' || issue.origin === 'array'
      ? (issue.origin as 'string' | 'array')
      : 'number';
  const limit = groupDigits(Number(issue.code === 'too_small' ? issue.minimum : issue.maximum), 2);
  return t(`common.${issue.code}.${kind}`, { limit });
}
