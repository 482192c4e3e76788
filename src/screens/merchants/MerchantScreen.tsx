import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import type { Merchant } from '../../../domain/merchants/merchant';
import { haversineKm, showDistance } from '../../../domain/places/geo';
import { Gallery } from '../../components/media/Gallery';
import { OpenPill } from '../../components/merchants/MerchantRow';
import { Offerings } from '../../components/merchants/Offerings';
import { AddressRows, CallButton, Whereto } from '../../components/merchants/Reach';
import {
  Button,
  Column,
  IconButton,
  Inline,
  LoadedScreen,
  Pill,
  Screen,
  Section,
  Txt,
} from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useMerchant } from '../../hooks/merchants/useDirectory';
import { useWhereAmI } from '../../hooks/places/useWhereAmI';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../types/routes';

function Actions({ merchant }: { merchant: Merchant }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { id: merchantId, phone, offersTowing, brandIds } = merchant;
  if (useOwner() === merchant.ownerUserId)
    return (
      <Button
        icon={Pencil}
        label={t('business.page.title')}
        onPress={() => go.navigate('EditMerchant')}
      />
    );
  return (
    <Inline>
      <CallButton grow phone={phone} label={t('merchants.call')} />
      {brandIds.length > 0 && (
        <Button
          grow
          label={t('enquiries.ask')}
          onPress={() => go.navigate('AskPrice', { merchantId })}
        />
      )}
      {offersTowing && (
        <Button
          grow
          look="outline"
          icon={Truck}
          label={t('bookings.tow.title')}
          onPress={() => go.navigate('Tow', { merchantId })}
        />
      )}
    </Inline>
  );
}

export function MerchantScreen({ route }: ScreenProps<'Merchant'>): ReactNode {
  const { t } = useLocale();
  const share = useShare();
  const { position } = useWhereAmI();
  return (
    <LoadedScreen source={useMerchant(route.params.merchantId)}>
      {merchant => (
        <Screen
          title={t(`merchants.kinds.${merchant.kind}`)}
          actions={
            <IconButton
              icon={Share2}
              label={t('common.share')}
              onPress={() => share(merchant.name)}
            />
          }
          footer={<Actions merchant={merchant} />}
        >
          {merchant.photoUrls.length > 0 && <Gallery urls={merchant.photoUrls} />}
          <Column gap="sm">
            <Txt kind="title" role="heading">
              {merchant.name}
            </Txt>
            <Inline wrap>
              <Pill tone="accent" icon={BadgeCheck} label={t('merchants.verified')} />
              <OpenPill hours={merchant.hours} />
              {position && (
                <Txt kind="fact" ink="soft">
                  {showDistance(haversineKm(position, merchant))}
                </Txt>
              )}
            </Inline>
            {!!merchant.about && (
              <Txt selectable ink="soft">
                {merchant.about}
              </Txt>
            )}
          </Column>
          <Offerings merchant={merchant} />
          <Section title={t('merchants.visit')}>
            <AddressRows page={merchant} />
            <Whereto place={merchant} name={merchant.name} />
          </Section>
        </Screen>
      )}
    </LoadedScreen>
  );
}
