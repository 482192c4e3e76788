import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import type { Listing } from '../../../domain/market/listing';
import { useListingsOf, useOpenListing } from '../../hooks/market/useBrowsing';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { listingLines } from '../../utils/listingText';
import { PictureTile } from '../media/PictureTile';
import { Rail, Section } from '../ui';

function ListingTile({ listing }: { listing: Listing }): ReactNode {
  const [bike, place] = listingLines(useLocale().language, listing);
  return (
    <PictureTile
      photoUrl={listing.photoUrls[0]}
      title={bike}
      fact={place}
      price={yuan(listing.price)}
      onPress={useOpenListing(listing)}
    />
  );
}

export function UsedOfModel({ modelId }: { modelId: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const listings = useListingsOf({ field: 'modelId', ids: [modelId] }, 5).data;
  if (!listings?.length) return null;
  return (
    <Section
      eyebrow={t('market.tab')}
      title={t('market.ofModel')}
      action={{
        label: t('market.allOfModel'),
        onPress: () => go.push('ModelListings', { modelId }),
      }}
    >
      <Rail gap="row">
        {listings.map(listing => (
          <ListingTile key={listing.id} listing={listing} />
        ))}
      </Rail>
    </Section>
  );
}
