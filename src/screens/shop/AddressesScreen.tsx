import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AddressRow } from '../../components/shop/AddressRow';
import { IconButton, PagedList, RowGroup, Screen } from '../../components/ui';
import { useAddressBook } from '../../hooks/shop/useAddresses';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function AddressesScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const add = { label: t('shop.address.add'), onPress: () => go.navigate('EditAddress') };
  return (
    <Screen fixed title={t('shop.address.title')} actions={<IconButton icon={Plus} {...add} />}>
      <PagedList
        source={useAddressBook()}
        skeleton={[64, 64]}
        empty={{
          icon: MapPin,
          title: t('shop.address.empty'),
          text: t('shop.address.needed'),
          action: add,
        }}
        renderItem={address => (
          <RowGroup>
            <AddressRow
              address={address}
              onPress={() => go.navigate('EditAddress', { addressId: address.id })}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
