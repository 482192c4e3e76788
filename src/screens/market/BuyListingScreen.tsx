import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import type { Listing } from '../../../domain/market/listing';
import { EscrowSteps } from '../../components/market/EscrowSteps';
import { TransferWarning } from '../../components/market/ServiceLifeCard';
import { TraderRow } from '../../components/market/TraderRow';
import { Thumb } from '../../components/media/Thumb';
import { Button, Card, LoadedScreen, Note, Row, RowGroup, Screen, Txt } from '../../components/ui';
import { useListing } from '../../hooks/market/useBrowsing';
import { usePlaceOrder } from '../../hooks/market/useTrades';
import { usePaymentsOpen } from '../../hooks/payments/usePayment';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';
import { listingLines } from '../../utils/listingText';

function Checkout({ listing }: { listing: Listing }): ReactNode {
  const { t, language } = useLocale();
  const placing = usePlaceOrder(listing);
  return (
    <Screen
      title={t('escrow.buy')}
      footer={
        usePaymentsOpen() ? (
          <Button label={t('escrow.place')} busy={placing.pending} onPress={placing.start} />
        ) : (
          <Note tone="caution" text={t('errors.paymentsClosed')} />
        )
      }
    >
      <RowGroup>
        <Row
          leading={<Thumb url={listing.photoUrls[0]} />}
          label={listing.title[language]}
          detail={listingLines(language, listing)[0]}
        />
        <TraderRow uid={listing.sellerId} side="seller" />
      </RowGroup>
      <TransferWarning listing={listing} />
      <Card gap="xs">
        <Txt kind="eyebrow" ink="accent">
          {t('escrow.toPay')}
        </Txt>
        <Txt kind="total">{yuan(listing.price)}</Txt>
        <Txt ink="soft">{t('escrow.holdHint')}</Txt>
      </Card>
      <EscrowSteps />
    </Screen>
  );
}

export function BuyListingScreen({ route }: ScreenProps<'BuyListing'>): ReactNode {
  return (
    <LoadedScreen source={useListing(route.params.listingId)}>
      {listing => <Checkout listing={listing} />}
    </LoadedScreen>
  );
}
