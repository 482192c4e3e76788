import type { ReactNode } from 'react';
import type { Tracked } from '../../../domain/core/stateTable';
import { useOpenSteps, useSide } from '../../hooks/steps/useSteps';
import { useLocale } from '../../hooks/useLocale';
import { StepButtons, type StepButtonsProps } from '../steps/StepButtons';
import { Note } from '../ui';

/** The foot of a queue card: the steps open to staff, or why this one may not decide. */
export function Decision<Doc extends Tracked>({
  view,
  doc,
  own,
}: Omit<StepButtonsProps<Doc>, 'steps'>): ReactNode {
  const { t } = useLocale();
  const steps = useOpenSteps(view.table, doc);
  return useSide(view.table, doc) === 'staff' ? (
    <StepButtons view={view} doc={doc} steps={steps} own={own} />
  ) : (
    <Note text={t('queue.own')} />
  );
}
