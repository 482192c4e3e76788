import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import type { Listing } from '../../../domain/market/listing';
import { useOpenListing } from '../../hooks/market/useBrowsing';
import { useLocale } from '../../hooks/useLocale';
import { listingLines } from '../../utils/listingText';
import { HeartButton } from '../accounts/HeartButton';
import { PictureRow } from '../media/PictureRow';
import { StatusPill } from '../steps/StatusPill';
import { Pill } from '../ui';
import { listingView } from './views';

export function CutPill({ listing: { cutFrom, price } }: { listing: Listing }): ReactNode {
  const { t } = useLocale();
  return (
    cutFrom !== null &&
    cutFrom > price && (
      <Pill
        tone="good"
        icon={TrendingDown}
        label={t('market.cutBy', { amount: yuan(cutFrom - price) })}
      />
    )
  );
}

/** With `own`, it always shows its status, and has no heart. */
export function ListingRow({ listing, own }: { listing: Listing; own?: boolean }): ReactNode {
  const { language } = useLocale();
  return (
    <PictureRow
      photoUrl={listing.photoUrls[0]}
      title={listing.title[language]}
      facts={listingLines(language, listing)}
      price={yuan(listing.price)}
      aside={
        own || listing.status !== 'live' ? (
          <StatusPill view={listingView} doc={listing} />
        ) : (
          <CutPill listing={listing} />
        )
      }
      corner={!own && <HeartButton bare kind="listing" id={listing.id} />}
      onPress={useOpenListing(listing)}
    />
  );
}
