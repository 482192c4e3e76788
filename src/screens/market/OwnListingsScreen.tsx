import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { ListingRow } from '../../components/market/ListingRow';
import { IconButton, PagedList, Screen } from '../../components/ui';
import { useOwnListings } from '../../hooks/market/useSelling';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function OwnListingsScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const sell = { label: t('market.sell.title'), onPress: () => go.navigate('Sell') };
  return (
    <Screen fixed title={t('market.own.title')} actions={<IconButton icon={Plus} {...sell} />}>
      <PagedList
        source={useOwnListings()}
        empty={{
          icon: Tag,
          title: t('market.own.empty'),
          text: t('market.own.emptyHint'),
          action: sell,
        }}
        renderItem={listing => <ListingRow own listing={listing} />}
      />
    </Screen>
  );
}
