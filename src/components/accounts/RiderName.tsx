import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/accounts/useProfile';
import { isWithdrawn } from '../../hooks/data/useLoad';
import { useLocale } from '../../hooks/useLocale';
import { Txt, type TxtProps } from '../ui/Txt';

export function RiderName({ uid, ...text }: TxtProps & { uid: string }): ReactNode {
  const { t } = useLocale();
  const { data, error } = useProfile(uid);
  return (
    <Txt numberOfLines={1} {...text}>
      {data?.displayName ?? t(isWithdrawn(error) ? 'accounts.formerRider' : 'accounts.roles.rider')}
    </Txt>
  );
}
