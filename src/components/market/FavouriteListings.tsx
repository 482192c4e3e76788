import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useHeartedListings } from '../../hooks/market/useBrowsing';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { HeartButton } from '../accounts/HeartButton';
import { PagedList, Row, RowGroup } from '../ui';
import { ListingRow } from './ListingRow';

export function FavouriteListings({ ids }: { ids: readonly string[] }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <PagedList
      source={useHeartedListings(ids)}
      empty={{
        icon: Heart,
        title: t('accounts.favourites.empty'),
        text: t('market.heartHint'),
        action: { label: t('market.browse'), onPress: () => go.popTo('Market') },
      }}
      renderItem={({ id, listing }) =>
        listing ? (
          <ListingRow listing={listing} />
        ) : (
          <RowGroup>
            <Row label={t('market.gone')} trailing={<HeartButton bare kind="listing" id={id} />} />
          </RowGroup>
        )
      }
    />
  );
}
