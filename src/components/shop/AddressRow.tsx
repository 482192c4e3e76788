import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { showMobile } from '../../../domain/input/phone';
import { cityWithProvince } from '../../../domain/places/cities';
import type { Destination } from '../../../domain/shop/address';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Row } from '../ui';
import type { RowProps } from '../ui/Rows';

export function AddressRow({
  address,
  ...row
}: { address: Destination } & Pick<RowProps, 'onPress' | 'trailing'>): ReactNode {
  const { language } = useLocale();
  return (
    <Row
      icon={MapPin}
      label={dotted(address.recipient, showMobile(address.phone).replaceAll(' ', '\u00a0'))}
      detail={dotted(cityWithProvince(language, address.city), address.street)}
      {...row}
    />
  );
}
