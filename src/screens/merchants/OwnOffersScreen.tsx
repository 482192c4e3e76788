import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { OfferKind } from '../../../domain/merchants/offer';
import { OfferRow } from '../../components/merchants/OfferRow';
import { MERCHANT_ICONS } from '../../components/merchants/views';
import { WithOffers } from '../../components/merchants/WithOffers';
import { IconButton, PagedList, Screen } from '../../components/ui';
import { useOffersOf } from '../../hooks/merchants/useDirectory';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

function OfferList({ kind, merchantId }: { kind: OfferKind; merchantId: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const add = { label: t(`business.offers.add.${kind}`), onPress: () => go.navigate('EditOffer') };
  return (
    <Screen
      fixed
      title={t(`merchants.offers.${kind}`)}
      actions={<IconButton icon={Plus} {...add} />}
    >
      <PagedList
        source={useOffersOf(merchantId)}
        empty={{
          icon: MERCHANT_ICONS[kind],
          title: t('business.offers.empty'),
          text: t('business.offers.emptyHint'),
          action: add,
        }}
        renderItem={offer => (
          <OfferRow offer={offer} onPress={() => go.navigate('EditOffer', { offerId: offer.id })} />
        )}
      />
    </Screen>
  );
}

export function OwnOffersScreen(): ReactNode {
  return (
    <WithOffers>
      {(kind, merchantId) => <OfferList kind={kind} merchantId={merchantId} />}
    </WithOffers>
  );
}
