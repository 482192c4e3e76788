import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Button, Inline } from '../ui';

export interface StepsProps {
  position: number;
  total: number;
  onTurn: (position: number) => void;
  /** Stands in place of Next on the last question. */
  finish: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Steps({ position, total, onTurn, finish, children }: StepsProps): ReactNode {
  const { t } = useLocale();
  const next = { label: t('licence.next'), onPress: () => onTurn(position + 1) };
  return (
    <Inline>
      {children}
      <Button
        grow
        look="outline"
        label={t('licence.previous')}
        disabled={position === 0}
        onPress={() => onTurn(position - 1)}
      />
      <Button grow {...(position + 1 < total ? next : finish)} />
    </Inline>
  );
}
