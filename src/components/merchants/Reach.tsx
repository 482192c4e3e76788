import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { Booking } from '../../../domain/merchants/booking';
import { showBusinessPhone } from '../../../domain/merchants/businessPhone';
import { isOver, type Dealing, type DealingCollection } from '../../../domain/merchants/dealing';
import type { Enquiry } from '../../../domain/merchants/enquiry';
import type { MerchantPage } from '../../../domain/merchants/merchant';
import { cityName } from '../../../domain/places/cities';
import type { Point } from '../../../domain/places/geo';
import { usePlatform } from '../../context/platform';
import { useOwner } from '../../hooks/accounts/useSession';
import { isWithdrawn } from '../../hooks/data/useLoad';
import { useContact } from '../../hooks/merchants/useDealings';
import { useMerchant, useOpenMerchant } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { showToast } from '../../stores/overlays';
import { hoursText } from '../../utils/merchantsText';
import { PlaceMap } from '../places/PlaceMap';
import { Button, Column, Loaded, Row, RowGroup } from '../ui';
import type { ButtonProps } from '../ui/Button';

export function CallButton({
  phone,
  ...button
}: { phone: string } & Partial<Pick<ButtonProps, 'label' | 'look' | 'grow'>>): ReactNode {
  const { t } = useLocale();
  const { dial } = usePlatform();
  const number = showBusinessPhone(phone);
  return (
    <Button
      look="tinted"
      icon={Phone}
      label={t('merchants.callNumber', { number })}
      onPress={() =>
        void dial(phone).catch(() => showToast(t('merchants.cannotCall', { number }), 'bad'))
      }
      {...button}
    />
  );
}

/** A place on a small map, and the way to it in the phone's own maps app. */
export function Whereto({ place, name }: { place: Point; name: string }): ReactNode {
  const { t } = useLocale();
  const { openInMaps } = usePlatform();
  return (
    <>
      <PlaceMap
        label={t('merchants.mapOf', { name })}
        height={150}
        pins={[{ lat: place.lat, lng: place.lng, id: 'place', label: name }]}
      />
      <Button
        look="outline"
        icon={Navigation}
        label={t('merchants.openInMaps')}
        onPress={() =>
          void openInMaps(place, name).catch(() => showToast(t('merchants.noMapsApp'), 'bad'))
        }
      />
    </>
  );
}

export function AddressRows({
  page,
}: {
  page: Pick<MerchantPage, 'address' | 'city' | 'hours' | 'phone'>;
}): ReactNode {
  const { t, language } = useLocale();
  return (
    <RowGroup>
      <Row icon={MapPin} label={page.address} detail={cityName(language, page.city)} />
      <Row icon={Clock} label={hoursText(t, page.hours)} />
      <Row icon={Phone} label={showBusinessPhone(page.phone)} />
    </RowGroup>
  );
}

/** The merchant of an offer, enquiry or booking. Its name stays after it has left the directory. */
export function MerchantLink({
  of: { merchantId, merchantName },
}: {
  of: Pick<Dealing, 'merchantId' | 'merchantName'>;
}): ReactNode {
  const { t } = useLocale();
  const open = useOpenMerchant();
  const { data: merchant, error } = useMerchant(merchantId);
  const absence = isWithdrawn(error) ? t('errors.merchantGone') : undefined;
  return (
    <Column gap="sm">
      <RowGroup>
        <Row
          icon={Store}
          label={merchantName}
          detail={merchant ? `${merchant.address}\n${hoursText(t, merchant.hours)}` : absence}
          onPress={merchant && (() => open(merchant))}
        />
      </RowGroup>
      {merchant && <CallButton phone={merchant.phone} />}
    </Column>
  );
}

function RiderContact({
  collection,
  id,
}: {
  collection: DealingCollection;
  id: string;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Loaded source={useContact(collection, id)} skeleton={[116]}>
      {contact =>
        contact && (
          <Column gap="sm">
            <RowGroup>
              <Row icon={UserRound} label={contact.name} detail={t('business.contactHint')} />
            </RowGroup>
            <CallButton phone={contact.phone} />
          </Column>
        )
      }
    </Loaded>
  );
}

/** The other side of an enquiry or booking, and how to reach them. */
export function Counterpart({
  collection,
  dealing,
}: {
  collection: DealingCollection;
  dealing: Enquiry | Booking;
}): ReactNode {
  if (useOwner() !== dealing.merchantUserId) return <MerchantLink of={dealing} />;
  return !isOver(dealing) && <RiderContact collection={collection} id={dealing.id} />;
}
