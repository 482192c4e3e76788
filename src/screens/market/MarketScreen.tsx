import BellPlus from 'lucide-react-native/icons/bell-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LISTING_SORTS } from '../../../domain/market/browsing';
import { Averages } from '../../components/market/Averages';
import { ListingChips } from '../../components/market/ListingChips';
import { ListingRow } from '../../components/market/ListingRow';
import { Button, IconButton, Note, PagedList, Screen, SortChip } from '../../components/ui';
import { useUnreadMessages } from '../../hooks/chat/useThreads';
import { useListings } from '../../hooks/market/useBrowsing';
import { useSaveSearch } from '../../hooks/market/useSavedSearches';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useSettled } from '../../hooks/useSettled';
import { marketView } from '../../stores/market';

export function MarketScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { filters: chosen, sort } = useStore(marketView);
  const filters = useSettled(chosen);
  const saving = useSaveSearch();
  const filtered = Object.values(filters).some(Boolean);
  const sell = { label: t('market.sell.action'), onPress: () => go.navigate('Sell') };
  const clear = {
    label: t('common.clearFilters'),
    onPress: () => marketView.setState({ filters: {} }),
  };

  return (
    <Screen
      fixed
      title={t('market.tab')}
      actions={
        <>
          <IconButton
            icon={MessageCircle}
            label={t('chat.title')}
            count={useUnreadMessages()}
            onPress={() => go.navigate('Conversations')}
          />
          <Button icon={Plus} {...sell} />
        </>
      }
      toolbar={
        <ListingChips
          filters={chosen}
          onChange={change => marketView.setState({ filters: { ...chosen, ...change } })}
        />
      }
    >
      <PagedList
        key={JSON.stringify([filters, sort])}
        source={useListings(filters, sort)}
        header={
          <>
            {filtered && (
              <Note
                tone="accent"
                icon={BellPlus}
                text={t('market.searches.offer')}
                action={{
                  label: t('market.searches.save'),
                  busy: saving.pending,
                  onPress: () => saving.start(chosen),
                }}
              />
            )}
            <Averages filters={filters}>
              <SortChip
                options={LISTING_SORTS.map(value => ({ value, label: t(`market.sorts.${value}`) }))}
                value={sort}
                onChange={next => marketView.setState({ sort: next })}
              />
            </Averages>
          </>
        }
        empty={{
          icon: SearchX,
          title: t(filtered ? 'market.noMatch' : 'market.empty'),
          action: filtered ? clear : sell,
        }}
        renderItem={listing => <ListingRow listing={listing} />}
      />
    </Screen>
  );
}
