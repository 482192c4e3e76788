import type { ReactNode } from 'react';
import { MAX_EVIDENCE_PHOTOS } from '../../../domain/core/stateTable';
import type { GearOrder } from '../../../domain/shop/order';
import { PhotoField } from '../../components/media/PhotoField';
import { ClaimedItem } from '../../components/shop/ClaimedItem';
import { Card, LoadedScreen, Note, Screen, SubmitButton, TextField } from '../../components/ui';
import { useClaimForm, useGearOrder } from '../../hooks/shop/useGearOrders';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function ClaimForm({ order, position }: { order: GearOrder; position: number }): ReactNode {
  const { t } = useLocale();
  const form = useClaimForm(order.id, position);
  const item = order.items[position];
  if (!item)
    return (
      <Screen>
        <Note tone="bad" text={t('errors.notFound')} />
      </Screen>
    );
  return (
    <Screen
      title={t('orders.claim.title')}
      footer={<SubmitButton form={form} label={t('orders.claim.submit')} />}
    >
      {item.claim && <Note tone="caution" text={t('orders.claim.already')} />}
      <Card>
        <ClaimedItem item={item} />
      </Card>
      <PhotoField
        control={form.control}
        name="photoUrls"
        use="private"
        max={MAX_EVIDENCE_PHOTOS}
        label={t('media.photos')}
        hint={t('orders.claim.photosHint')}
      />
      <TextField multiline control={form.control} name="reason" label={t('orders.claim.grounds')} />
    </Screen>
  );
}

export function FileClaimScreen({ route }: ScreenProps<'FileClaim'>): ReactNode {
  const { orderId, position } = route.params;
  return (
    <LoadedScreen source={useGearOrder(orderId)}>
      {order => <ClaimForm order={order} position={Number(position)} />}
    </LoadedScreen>
  );
}
