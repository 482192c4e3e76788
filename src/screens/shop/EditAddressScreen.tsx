import type { ReactNode } from 'react';
import type { Address } from '../../../domain/shop/address';
import {
  Button,
  CityField,
  LoadedScreen,
  Note,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/ui';
import { useAddress, useAddressForm, useRemoveAddress } from '../../hooks/shop/useAddresses';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import type { ScreenProps } from '../../types/routes';

function AddressForm({ address }: { address: Address | null }): ReactNode {
  const { t } = useLocale();
  const form = useAddressForm(address);
  const removal = useRemoveAddress();
  const remove = (id: string): void =>
    askFirst({
      title: t('shop.address.remove'),
      text: t('shop.address.removeHint'),
      action: t('common.delete'),
      destructive: true,
      onConfirm: () => removal.start(id),
    });
  return (
    <Screen
      title={t(address ? 'shop.address.edit' : 'shop.address.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        control={form.control}
        name="recipient"
        label={t('shop.address.recipient')}
        autoComplete="name"
      />
      <TextField
        figures
        control={form.control}
        name="phone"
        label={t('shop.address.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <CityField control={form.control} name="city" label={t('common.city')} />
      <TextField
        multiline
        control={form.control}
        name="street"
        label={t('shop.address.street')}
        hint={t('shop.address.streetHint')}
        autoComplete="street-address"
      />
      <Note text={t('shop.address.private')} />
      {address && (
        <Button
          look="refusal"
          label={t('shop.address.remove')}
          busy={removal.pending}
          onPress={() => remove(address.id)}
        />
      )}
    </Screen>
  );
}

export function EditAddressScreen({ route }: ScreenProps<'EditAddress'>): ReactNode {
  return (
    <LoadedScreen source={useAddress(route.params?.addressId)} skeleton={[64, 64, 64, 140]}>
      {address => <AddressForm address={address} />}
    </LoadedScreen>
  );
}
