import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useBlocking, useHasBlocked } from '../../hooks/community/useSafety';
import { useLocale } from '../../hooks/useLocale';
import { Note } from '../ui';

/** If this rider is blocked, it says so in place of its children, and offers to unblock them. */
export function UnlessBlocked({
  uid,
  children,
}: {
  uid: string | undefined;
  children?: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  const setBlocked = useBlocking();
  if (!useHasBlocked(uid) || !uid) return children;
  return (
    <Note
      icon={Ban}
      text={t('safety.blocked')}
      action={{ label: t('safety.unblock'), onPress: () => setBlocked(uid, false) }}
    />
  );
}
