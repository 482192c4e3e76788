import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { escrowView } from '../../components/market/views';
import { PictureRow } from '../../components/media/PictureRow';
import { StatusPill } from '../../components/steps/StatusPill';
import { PagedList, Screen } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useTrades } from '../../hooks/market/useTrades';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { showAge } from '../../utils/dates';
import { dotted } from '../../utils/text';

export function TradesScreen(): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const uid = useOwner();
  return (
    <Screen fixed title={t('escrow.orders')}>
      <PagedList
        source={useTrades()}
        empty={{
          icon: Handshake,
          title: t('escrow.empty'),
          text: t('escrow.emptyHint'),
          action: { label: t('market.browse'), onPress: () => go.popTo('Market') },
        }}
        renderItem={order => (
          <PictureRow
            photoUrl={order.photoUrl}
            title={order.title[language]}
            facts={[
              dotted(
                t(order.buyerId === uid ? 'escrow.buying' : 'escrow.selling'),
                showAge(order.createdAt),
              ),
            ]}
            price={yuan(order.amount)}
            aside={<StatusPill view={escrowView} doc={order} />}
            onPress={() => go.navigate('Trade', { orderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
