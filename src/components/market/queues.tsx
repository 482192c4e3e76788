import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import type { EscrowOrder } from '../../../domain/market/escrow';
import type { Listing } from '../../../domain/market/listing';
import { cityName } from '../../../domain/places/cities';
import { useLocale } from '../../hooks/useLocale';
import { DISPUTES } from '../../services/market/escrow';
import { LISTINGS_TO_REVIEW } from '../../services/market/selling';
import { showAge } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { RiderName } from '../accounts/RiderName';
import { PhotoGrid } from '../media/Gallery';
import { Decision } from '../queue/Decision';
import { queueKind } from '../queue/queueKind';
import { Timeline } from '../steps/Timeline';
import { Card, Column, FactLines, Inline, Txt } from '../ui';
import { useListingFacts } from './ListingSummary';
import { SellerWords } from './SellerWords';
import { TransferWarning } from './ServiceLifeCard';
import { TradeParties } from './TradeParties';
import { escrowView, listingView } from './views';

/** Shows everything that buyers will see, since approval is of this very version. */
function ListingToReview({ item: listing }: { item: Listing }): ReactNode {
  const { language } = useLocale();
  return (
    <Card role="article">
      <Column>
        <Txt kind="eyebrow" ink="accent">
          {dotted(listing.year, cityName(language, listing.city), showAge(listing.enteredAt))}
        </Txt>
        <Inline spread wrap>
          <Txt kind="name">{listing.title[language]}</Txt>
          <Txt kind="price">{yuan(listing.price)}</Txt>
        </Inline>
        <RiderName uid={listing.sellerId} kind="caption" ink="soft" />
      </Column>
      <PhotoGrid urls={listing.photoUrls} />
      <FactLines facts={useListingFacts(listing)} />
      <TransferWarning listing={listing} />
      <SellerWords listing={listing} />
      <Decision view={listingView} doc={listing} />
    </Card>
  );
}

function Dispute({ item: order }: { item: EscrowOrder }): ReactNode {
  return (
    <Card role="article" gap="md">
      <TradeParties order={order} />
      <Timeline view={escrowView} doc={order} />
      <Decision view={escrowView} doc={order} />
    </Card>
  );
}

export const listingQueue = queueKind({
  name: 'listings',
  label: 'market.review.tab',
  waiting: LISTINGS_TO_REVIEW,
  Card: ListingToReview,
});
export const disputeQueue = queueKind({
  name: 'disputes',
  label: 'escrow.disputes',
  waiting: DISPUTES,
  Card: Dispute,
});
