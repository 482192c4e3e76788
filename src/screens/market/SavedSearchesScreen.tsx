import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { nameIn } from '../../../domain/core/language';
import { LISTING_MEASURES, type SavedSearch } from '../../../domain/market/browsing';
import { cityName } from '../../../domain/places/cities';
import { Column, IconButton, Inline, PagedList, Row, RowGroup, Screen } from '../../components/ui';
import { boundsText } from '../../components/ui/filters/BoundsFilter';
import { useBrand } from '../../hooks/catalogue/useCatalogue';
import { useRemoveSearch, useSavedSearches } from '../../hooks/market/useSavedSearches';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { marketView } from '../../stores/market';
import { askFirst } from '../../stores/overlays';
import { MEASURE_TEXT } from '../../utils/listingText';
import { dotted } from '../../utils/text';

function SearchRow({ id, filters }: SavedSearch): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const removal = useRemoveSearch();
  const brand = useBrand(filters.brandId ?? '').data;
  const label = dotted(
    filters.brandId ? brand && nameIn(language, brand) : t('market.searches.anyBrand'),
    filters.city ? cityName(language, filters.city) : t('common.allCities'),
  );
  const open = (): void => {
    marketView.setState({ filters });
    go.popTo('Market');
  };
  const remove = (): void =>
    askFirst({
      title: t('market.searches.removeQuestion'),
      text: label,
      action: t('common.remove'),
      destructive: true,
      onConfirm: () => removal.start(id),
    });
  return (
    <Inline>
      <Column fill>
        <RowGroup>
          <Row
            icon={Bookmark}
            label={label}
            detail={dotted(
              ...LISTING_MEASURES.map(measure =>
                boundsText(filters[measure] ?? {}, MEASURE_TEXT[measure]),
              ),
            )}
            onPress={open}
          />
        </RowGroup>
      </Column>
      <IconButton
        icon={Trash}
        label={t('common.remove')}
        disabled={removal.pending}
        onPress={remove}
      />
    </Inline>
  );
}

export function SavedSearchesScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen fixed title={t('market.searches.title')} subtitle={t('market.searches.offer')}>
      <PagedList
        source={useSavedSearches()}
        skeleton={[56, 56]}
        empty={{
          icon: Bookmark,
          title: t('market.searches.empty'),
          text: t('market.searches.emptyHint'),
          action: { label: t('market.browse'), onPress: () => go.popTo('Market') },
        }}
        renderItem={search => <SearchRow {...search} />}
      />
    </Screen>
  );
}
