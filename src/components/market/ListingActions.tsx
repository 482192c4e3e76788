import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { SECOND } from '../../../domain/core/time';
import { isHeld, LISTING_TABLE, type Listing } from '../../../domain/market/listing';
import { usePriceCutForm } from '../../hooks/market/useSelling';
import { useOwnOrderId } from '../../hooks/market/useTrades';
import { useOpenSteps, useSide } from '../../hooks/steps/useSteps';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { StepButtons } from '../steps/StepButtons';
import { AmountField, Button, Inline, Sheet, SubmitButton, Txt } from '../ui';
import { listingView } from './views';

function PriceCutForm({ listing, onDone }: { listing: Listing; onDone: () => void }): ReactNode {
  const { t } = useLocale();
  const form = usePriceCutForm(listing, onDone);
  return (
    <>
      <Txt ink="soft">{t('market.own.cutHint', { price: yuan(listing.price) })}</Txt>
      <AmountField control={form.control} name="price" label={t('market.own.newPrice')} />
      <SubmitButton form={form} label={t('market.own.cut')} />
    </>
  );
}

function SellerActions({ listing }: { listing: Listing }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [cutting, setCutting] = useState(false);
  const close = (): void => setCutting(false);
  return (
    <>
      <StepButtons
        view={listingView}
        doc={listing}
        steps={useOpenSteps(LISTING_TABLE, listing)}
        own={{
          edit: () => go.navigate('Sell', { listingId: listing.id }),
          cutPrice: () => setCutting(true),
        }}
      />
      {cutting && (
        <Sheet tall title={t('market.own.cut')} onClose={close}>
          <PriceCutForm listing={listing} onDone={close} />
        </Sheet>
      )}
    </>
  );
}

export function ListingActions({ listing }: { listing: Listing }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const selling = useSide(LISTING_TABLE, listing) === 'seller';
  const orderId = useOwnOrderId(listing);
  const held = isHeld(listing, useNow(5 * SECOND));
  const taken = held || listing.status === 'reserved' || listing.status === 'sold';
  const params = { listingId: listing.id };

  if (taken && orderId)
    return <Button label={t('escrow.view')} onPress={() => go.navigate('Trade', { orderId })} />;
  if (selling && !taken) return <SellerActions listing={listing} />;
  if (selling || listing.status !== 'live')
    return (
      <Button
        look="outline"
        label={t('market.seeSimilar')}
        onPress={() => go.navigate('ModelListings', { modelId: listing.modelId })}
      />
    );
  return (
    <Inline>
      <Button
        grow
        look="outline"
        icon={MessageCircle}
        label={t('market.chatSeller')}
        onPress={() => go.navigate('ListingChat', params)}
      />
      <Button
        grow
        disabled={held}
        label={t(held ? 'market.onHold' : 'escrow.buy')}
        onPress={() => go.navigate('BuyListing', params)}
      />
    </Inline>
  );
}
