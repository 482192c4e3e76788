import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import type { Target } from '../../../domain/community/report';
import { useAsRider, useOwner } from '../../hooks/accounts/useSession';
import { useLocale } from '../../hooks/useLocale';
import { showConcern } from '../../stores/safety';
import { IconButton } from '../ui';

export interface SafetyButtonProps {
  type: Target['targetType'];
  id: string;
  threadId?: string;
  authorId: string;
  /** In a title bar. */
  tiled?: boolean;
}

/** Opens Report and Block for something that another rider made. */
export function SafetyButton({
  type,
  id,
  threadId = '',
  authorId,
  tiled,
}: SafetyButtonProps): ReactNode {
  const { t } = useLocale();
  const asRider = useAsRider();
  if (useOwner() === authorId) return null;
  const open = (uid: string): void => {
    if (uid !== authorId)
      showConcern({
        target: { targetType: type, targetId: id, threadId },
        authorId,
        sheet: 'menu',
      });
  };
  return (
    <IconButton
      bare={!tiled}
      icon={Ellipsis}
      label={t('safety.menu')}
      onPress={() => asRider(open)}
    />
  );
}
