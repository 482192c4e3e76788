import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { MINUTE } from '../../../domain/core/time';
import { isOpenAt } from '../../../domain/merchants/hours';
import type { Merchant } from '../../../domain/merchants/merchant';
import { ContactFields } from '../../components/merchants/ContactFields';
import { CallButton } from '../../components/merchants/Reach';
import { PointField } from '../../components/places/PointField';
import { Card, LoadedScreen, Note, Screen, SubmitButton, Txt } from '../../components/ui';
import { useMerchant } from '../../hooks/merchants/useDirectory';
import { useTowForm } from '../../hooks/merchants/useRequests';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';

function TowForm({ shop }: { shop: Merchant }): ReactNode {
  const { t } = useLocale();
  const form = useTowForm(shop.id);
  const open = isOpenAt(shop.hours, useNow(MINUTE));
  return (
    <Screen
      title={t('bookings.tow.title')}
      subtitle={shop.name}
      footer={<SubmitButton form={form} label={t('bookings.send')} />}
    >
      <Card>
        <CallButton look="primary" phone={shop.phone} />
        <Txt ink="soft">{t('bookings.tow.callFirst')}</Txt>
        {!open && <Note tone="caution" text={t('bookings.tow.closed')} />}
      </Card>
      <PointField
        control={form.control}
        name="pickup"
        label={t('bookings.tow.pickup')}
        hint={t('bookings.tow.pickupHint')}
      />
      <FormProvider {...form.fields}>
        <ContactFields noteLabel={t('bookings.tow.note')} notePrompt={t('bookings.prompts.tow')} />
      </FormProvider>
    </Screen>
  );
}

export function TowScreen({ route }: ScreenProps<'Tow'>): ReactNode {
  return (
    <LoadedScreen source={useMerchant(route.params.merchantId)} skeleton={[120, 260]}>
      {shop => <TowForm shop={shop} />}
    </LoadedScreen>
  );
}
