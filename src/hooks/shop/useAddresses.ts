import { useStore } from 'zustand';
import { showMobile } from '../../../domain/input/phone';
import { addressContentSchema, type Address } from '../../../domain/shop/address';
import {
  readAddress,
  readAddresses,
  removeAddress,
  saveAddress,
} from '../../services/shop/addresses';
import { cartStore, chooseAddress } from '../../stores/cart';
import { useOwner, useSession } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { atHand, useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';

export interface AddressBook extends Paged<Address> {
  /** Where the next order goes: the address last chosen on this phone, or else the newest. */
  chosen: Address | undefined;
  choose: (id: string) => void;
}

export function useAddressBook(): AddressBook {
  const uid = useOwner();
  const chosenId = useStore(cartStore(uid), cart => cart.addressId);
  const book = usePages({ key: ['addresses', 'all'], load: after => readAddresses(uid, after) });
  return {
    ...book,
    chosen: book.data?.find(({ id }) => id === chosenId) ?? book.data?.[0],
    choose: id => chooseAddress(uid, id),
  };
}

/** Gives null for an address that is yet to be added. */
export function useAddress(id: string | undefined): Loadable<Address | null> {
  const address = useLoad({
    key: ['addresses', 'one', id],
    enabled: !!id,
    load: () => readAddress(id ?? ''),
  });
  return id ? address : atHand(null);
}

export function useAddressForm(address: Address | null): FormOf<typeof addressContentSchema> {
  const { t } = useLocale();
  const uid = useOwner();
  const { identity } = useSession();
  return useSubmitForm({
    schema: addressContentSchema,
    initial: {
      recipient: address?.recipient ?? '',
      phone: showMobile(address?.phone ?? identity?.phone ?? ''),
      city: address?.city ?? '',
      street: address?.street ?? '',
    },
    draft: { title: t(address ? 'shop.address.edit' : 'shop.address.add') },
    async send(content, requestId) {
      await saveAddress(address?.id ?? requestId, uid, content);
      if (!address) chooseAddress(uid, requestId);
    },
    refresh: [['addresses']],
    onDone: useFinish(t('common.saved')),
  });
}

export function useRemoveAddress(): Action<string> {
  const { t } = useLocale();
  return useAction({
    run: removeAddress,
    refresh: [['addresses', 'all']],
    onDone: useFinish(t('shop.address.removed')),
  });
}
