import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import type { EscrowOrder } from '../../../domain/market/escrow';
import { useOwner } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Avatar } from '../accounts/Avatar';
import { Thumb } from '../media/Thumb';
import { Row, RowGroup } from '../ui';
import { TraderRow } from './TraderRow';

/** An order's bike, and each side of it but the viewer's. */
export function TradeParties({ order }: { order: EscrowOrder }): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const viewer = useOwner();
  const onChat = order.partyIds.includes(viewer)
    ? () => go.navigate('Thread', { threadId: order.threadId })
    : undefined;
  return (
    <RowGroup>
      <Row
        leading={<Thumb url={order.photoUrl} />}
        label={order.title[language]}
        detail={yuan(order.amount)}
        onPress={() => go.navigate('Listing', { listingId: order.listingId })}
      />
      {(['seller', 'buyer'] as const).map(side => {
        const uid = order[`${side}Id`];
        if (uid === null)
          return (
            <Row
              key={side}
              leading={<Avatar rider={null} size={40} />}
              label={t('accounts.formerRider')}
              detail={t(`escrow.sides.${side}`)}
            />
          );
        return uid !== viewer && <TraderRow key={side} uid={uid} side={side} onChat={onChat} />;
      })}
    </RowGroup>
  );
}
