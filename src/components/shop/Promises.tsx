import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Inline, Pill, Row, RowGroup } from '../ui';

const PROMISES = [
  ['genuine', ShieldCheck],
  ['returns', Undo2],
] as const;

export function PromisePills(): ReactNode {
  const { t } = useLocale();
  return (
    <Inline wrap gap="xs">
      {PROMISES.map(([name, icon]) => (
        <Pill key={name} tone="good" icon={icon} label={t(`shop.promises.${name}.short`)} />
      ))}
    </Inline>
  );
}

export function PromiseRows(): ReactNode {
  const { t } = useLocale();
  return (
    <RowGroup title={t('shop.promises.title')}>
      {PROMISES.map(([name, icon]) => (
        <Row
          key={name}
          icon={icon}
          label={t(`shop.promises.${name}.title`)}
          detail={t(`shop.promises.${name}.text`)}
        />
      ))}
    </RowGroup>
  );
}
