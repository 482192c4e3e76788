import type { ReactNode } from 'react';
import { cityName } from '../../../domain/places/cities';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Avatar } from '../accounts/Avatar';
import { Row } from '../ui';

export interface TraderRowProps {
  uid: string;
  side: 'buyer' | 'seller';
  onChat?: () => void;
}

export function TraderRow({ uid, side, onChat }: TraderRowProps): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const rider = useProfile(uid).data;
  const role = t(`escrow.sides.${side}`);
  return (
    <Row
      leading={<Avatar rider={rider} size={40} />}
      label={rider?.displayName ?? role}
      detail={
        rider &&
        dotted(
          role,
          cityName(language, rider.city),
          !onChat && t('accounts.joined', { month: showTime(rider.createdAt, 'month') }),
        )
      }
      value={onChat && t('escrow.chat')}
      onPress={onChat ?? (() => go.push('Rider', { uid }))}
    />
  );
}
