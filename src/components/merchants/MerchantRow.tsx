import type { ReactNode } from 'react';
import { View } from 'react-native';
import { yuan } from '../../../domain/core/figures';
import { MINUTE } from '../../../domain/core/time';
import { isOpenAt, type Hours } from '../../../domain/merchants/hours';
import type { Merchant } from '../../../domain/merchants/merchant';
import { haversineKm, showDistance, type Point } from '../../../domain/places/geo';
import { useBrandNames, useOpenMerchant } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../utils/text';
import { PictureRow } from '../media/PictureRow';
import { Pill } from '../ui';
import { CountBadge } from '../ui/Pill';

export function OpenPill({ hours }: { hours: Hours }): ReactNode {
  const { t } = useLocale();
  const open = isOpenAt(hours, useNow(MINUTE));
  return (
    <Pill
      tone={open ? 'good' : 'soft'}
      label={t(open ? 'merchants.openNow' : 'merchants.closedNow')}
    />
  );
}

export interface MerchantRowProps {
  merchant: Merchant;
  /** The number on its pin. */
  mark: number;
  me: Point | null;
}

export function MerchantRow({ merchant, mark, me }: MerchantRowProps): ReactNode {
  const { t } = useLocale();
  const open = useOpenMerchant();
  const { photoUrls, fromPrice, offersTowing } = merchant;
  const offered = dotted(
    useBrandNames(merchant.brandIds),
    offersTowing && t('merchants.towing'),
    fromPrice !== null && t('catalogue.fromPrice', { price: yuan(fromPrice) }),
  );
  return (
    <PictureRow
      photoUrl={photoUrls[0]}
      title={merchant.name}
      facts={[merchant.address, offered]}
      price={me ? showDistance(haversineKm(me, merchant)) : undefined}
      aside={<OpenPill hours={merchant.hours} />}
      badge={
        <View aria-hidden>
          <CountBadge count={mark} />
        </View>
      }
      onPress={() => open(merchant)}
    />
  );
}
