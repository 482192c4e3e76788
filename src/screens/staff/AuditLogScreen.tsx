import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { AuditCard } from '../../components/staff/AuditCard';
import { PagedList, Screen } from '../../components/ui';
import { useAuditLog } from '../../hooks/staff/usePeople';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function AuditLogScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const log = useAuditLog();
  return (
    <Screen fixed title={t('staff.log.title')} subtitle={t('staff.log.about')}>
      <PagedList
        source={log}
        empty={{
          icon: ScrollText,
          title: t('staff.log.empty'),
          action: { label: t('staff.content'), onPress: () => go.navigate('Content') },
        }}
        renderItem={entry => <AuditCard entry={entry} />}
      />
    </Screen>
  );
}
