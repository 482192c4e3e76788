import type { ReactNode } from 'react';
import type { Tracked } from '../../../domain/core/stateTable';
import { useLocale } from '../../hooks/useLocale';
import { Pill } from '../ui';
import type { ViewProps } from './stepsView';

export function StatusPill<Doc extends Tracked>({ view, doc }: ViewProps<Doc>): ReactNode {
  const { t } = useLocale();
  const status: Doc['status'] = doc.status;
  return <Pill tone={view.tones[status]} label={t(view.status(status))} />;
}
