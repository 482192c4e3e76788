import type { ReactNode } from 'react';
import { useGo } from '../../hooks/useGo';
import { Column } from '../ui';
import { Tap, type TapProps } from '../ui/Tap';

export interface RiderLinkProps extends Pick<TapProps, 'style'> {
  /** Missing once the account is deleted. */
  uid: string | undefined;
  children: ReactNode;
}

const REACH = { top: 12, bottom: 12 };

/** Makes a name or a face lead to its rider's public page. */
export function RiderLink({ uid, ...rest }: RiderLinkProps): ReactNode {
  const go = useGo();
  return uid ? (
    <Tap role="link" hitSlop={REACH} onPress={() => go.push('Rider', { uid })} {...rest} />
  ) : (
    <Column {...rest} />
  );
}
