import type { ReactNode } from 'react';
import type { Person } from '../../../domain/staff/people';
import { useLocale } from '../../hooks/useLocale';
import { Pill } from '../ui';

export function PersonPill({ person: { status, role } }: { person: Person }): ReactNode {
  const { t } = useLocale();
  if (status !== 'active') return <Pill tone="bad" label={t(`staff.people.${status}`)} />;
  return <Pill tone={role === 'rider' ? 'soft' : 'accent'} label={t(`accounts.roles.${role}`)} />;
}
