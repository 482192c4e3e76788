import type { ReactNode } from 'react';
import type { CatalogueHits } from '../../../domain/catalogue/search';
import { useListingHits } from '../../hooks/market/useBrowsing';
import { useLocale } from '../../hooks/useLocale';
import { SearchGroup } from '../home/SearchGroup';
import { ListingRow } from './ListingRow';

export function ListingHits({ hits }: { hits: CatalogueHits }): ReactNode {
  const { t } = useLocale();
  return (
    <SearchGroup
      title={t('market.usedBikes')}
      items={useListingHits(hits)}
      renderItem={listing => <ListingRow listing={listing} />}
    />
  );
}
