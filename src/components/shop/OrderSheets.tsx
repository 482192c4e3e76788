import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { yuan } from '../../../domain/core/figures';
import { lineKey } from '../../../domain/shop/cart';
import { refundDue, returnable, withReturning, type GearOrder } from '../../../domain/shop/order';
import { useReturnForm, useShipmentForm } from '../../hooks/shop/useGearOrders';
import { useLocale } from '../../hooks/useLocale';
import { Card, FactLines, Inline, SubmitButton, TextField, Txt } from '../ui';
import { LineSummary } from './LineSummary';
import { Stepper } from './Stepper';

interface OrderFormProps {
  order: GearOrder;
  onClose: () => void;
}

export function ShipmentForm({ order, onClose }: OrderFormProps): ReactNode {
  const { t } = useLocale();
  const form = useShipmentForm(order, onClose);
  return (
    <>
      <TextField control={form.control} name="carrier" label={t('orders.carrier')} />
      <TextField
        figures
        control={form.control}
        name="trackingNumber"
        label={t('orders.trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton
        form={form}
        label={t(order.status === 'paid' ? 'orders.do.ship' : 'common.save')}
      />
    </>
  );
}

export function ReturnForm({ order, onClose }: OrderFormProps): ReactNode {
  const { t } = useLocale();
  const form = useReturnForm(order, onClose);
  const { field, fieldState } = useController({ control: form.control, name: 'quantities' });
  const { items } = withReturning(order, field.value);
  return (
    <>
      <Txt ink="soft">{t('orders.returnHint')}</Txt>
      {items.map(
        (item, position) =>
          returnable(item) > 0 && (
            <Card key={lineKey(item)} role="article" gap="sm">
              <LineSummary line={item} />
              <Inline spread>
                <Txt ink="soft">{t('orders.sendingBack')}</Txt>
                <Stepper
                  value={item.returning}
                  min={0}
                  max={returnable(item)}
                  onChange={qty =>
                    field.onChange(field.value.map((old, at) => (at === position ? qty : old)))
                  }
                />
              </Inline>
            </Card>
          ),
      )}
      <FactLines facts={[{ label: t('orders.toRefund'), value: yuan(refundDue({ items })) }]} />
      <SubmitButton
        form={{ ...form, problem: fieldState.error?.message ?? form.problem }}
        label={t('orders.requestReturn')}
      />
    </>
  );
}
