import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Row, RowGroup, Section } from '../ui';

const STAGES = [
  ['pay', Lock],
  ['handOver', Handshake],
  ['confirm', ClipboardCheck],
] as const;

export function EscrowSteps(): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('escrow.how.title')}>
      <RowGroup>
        {STAGES.map(([stage, icon]) => (
          <Row
            key={stage}
            icon={icon}
            label={t(`escrow.how.${stage}`)}
            detail={t(`escrow.how.${stage}Hint`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
