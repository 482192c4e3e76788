import LibraryBig from 'lucide-react-native/icons/library-big';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../ui';

export function StaffRows(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <>
      <Row icon={LibraryBig} label={t('staff.content')} onPress={() => go.navigate('Content')} />
      <Row icon={UserCog} label={t('staff.people.title')} onPress={() => go.navigate('People')} />
      <Row icon={ScrollText} label={t('staff.log.title')} onPress={() => go.navigate('AuditLog')} />
    </>
  );
}
