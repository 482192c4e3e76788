import Motorbike from 'lucide-react-native/icons/motorbike';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { BikeRow } from '../../components/accounts/BikeRow';
import { IconButton, PagedList, Screen } from '../../components/ui';
import { useBikes } from '../../hooks/accounts/useGarage';
import { useOwner } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function GarageScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const bikes = useBikes(useOwner());
  const add = (): void => go.navigate('EditBike');
  return (
    <Screen
      fixed
      title={t('accounts.garage.title')}
      actions={<IconButton icon={Plus} label={t('accounts.garage.add')} onPress={add} />}
    >
      <PagedList
        source={bikes}
        empty={{
          icon: Motorbike,
          title: t('accounts.garage.empty'),
          action: { label: t('accounts.garage.addFirst'), onPress: add },
        }}
        renderItem={bike => (
          <BikeRow
            bike={bike}
            corner={
              <IconButton
                bare
                icon={Pencil}
                label={t('accounts.garage.edit')}
                onPress={() => go.navigate('EditBike', { bikeId: bike.id })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
