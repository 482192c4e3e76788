import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { unitsOf } from '../../../domain/shop/cart';
import { orderTitle } from '../../../domain/shop/order';
import { PictureRow } from '../../components/media/PictureRow';
import { orderView } from '../../components/shop/views';
import { StatusPill } from '../../components/steps/StatusPill';
import { PagedList, Screen } from '../../components/ui';
import { useGearOrders } from '../../hooks/shop/useGearOrders';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';

export function GearOrdersScreen(): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  return (
    <Screen fixed title={t('orders.title')}>
      <PagedList
        source={useGearOrders()}
        empty={{
          icon: Package,
          title: t('orders.empty'),
          text: t('orders.emptyHint'),
          action: { label: t('shop.browse'), onPress: () => go.popTo('Shop') },
        }}
        renderItem={order => (
          <PictureRow
            photoUrl={order.items[0]?.photoUrl}
            title={orderTitle(order)[language]}
            facts={[
              dotted(
                t('shop.units', { count: unitsOf(order.items) }),
                showTime(order.createdAt, 'day'),
              ),
            ]}
            price={yuan(order.total)}
            aside={<StatusPill view={orderView} doc={order} />}
            onPress={() => go.navigate('GearOrder', { orderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
