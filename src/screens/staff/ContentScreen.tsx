import type { ReactNode } from 'react';
import { ENTRY_KINDS } from '../../../domain/staff/editing';
import { DESCRIPTIONS } from '../../components/staff/editor/descriptions';
import { Row, RowGroup, Screen } from '../../components/ui';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function ContentScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen title={t('staff.content')}>
      <RowGroup>
        {ENTRY_KINDS.map(kind => (
          <Row
            key={kind}
            icon={DESCRIPTIONS[kind].icon}
            label={t(`staff.kinds.${kind}`)}
            onPress={() => go.navigate('Entries', { kind })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
