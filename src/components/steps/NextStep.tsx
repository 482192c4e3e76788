import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { Tracked } from '../../../domain/core/stateTable';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/core/time';
import { useSide } from '../../hooks/steps/useSteps';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { showTime } from '../../utils/dates';
import { Card, Inline, Pill, Txt } from '../ui';
import { StatusPill } from './StatusPill';
import type { ProgressView, ViewProps } from './stepsView';

function TimeLeft({ dueAt }: { dueAt: number }): ReactNode {
  const { t } = useLocale();
  const exact = dueAt - useNow(5 * SECOND);
  const left = Math.max(1, Math.round(exact / MINUTE)) * MINUTE;
  const unit = left >= DAY ? 'days' : left >= HOUR ? 'hours' : 'minutes';
  const count = Math.floor(left / { days: DAY, hours: HOUR, minutes: MINUTE }[unit]);
  return (
    <Pill icon={Clock} label={exact > 0 ? t(`steps.left.${unit}`, { count }) : t('steps.timeUp')} />
  );
}

/** The status in words, what happens next for whoever is looking, and by when. */
export function NextStep<Doc extends Tracked>({
  view,
  doc,
  until = doc.dueAt,
}: ViewProps<Doc, ProgressView<Doc>> & { until?: number | null }): ReactNode {
  const { t } = useLocale();
  const side = useSide(view.table, doc);
  return (
    <Card gap="sm" role="status">
      <Inline spread wrap>
        <StatusPill view={view} doc={doc} />
        {until !== null && view.countsDown?.(doc) !== false && <TimeLeft dueAt={until} />}
      </Inline>
      <Txt kind="prose">
        {t(view.next(doc, side), { when: until === null ? '' : showTime(until, 'moment') })}
      </Txt>
    </Card>
  );
}
