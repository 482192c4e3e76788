import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { MostViewed } from '../../components/catalogue/MostViewed';
import { RecentSearches } from '../../components/home/RecentSearches';
import { SearchHits } from '../../components/home/SearchHits';
import { Note, Screen, SearchBox } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { rememberSearch } from '../../stores/searches';

export function SearchScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const owner = useOwner();
  const [typed, setTyped] = useState('');
  // Drawing the hits gives way to the next keystroke.
  const query = useDeferredValue(typed.trim());
  const hits = useMemo(() => <SearchHits query={query} />, [query]);

  // Opening a hit is what shows that a search was worth remembering.
  useEffect(() => go.addListener('blur', () => rememberSearch(owner, typed)), [go, owner, typed]);

  return (
    <Screen
      heading={
        <SearchBox
          autoFocus
          label={t('home.search')}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={() => rememberSearch(owner, typed)}
        />
      }
    >
      {query === '' ? (
        <>
          <RecentSearches onPick={setTyped} />
          <Note text={t('home.searchHint')} />
          <MostViewed />
        </>
      ) : (
        hits
      )}
    </Screen>
  );
}
