import type { ReactNode } from 'react';
import { MostViewed } from '../../components/catalogue/MostViewed';
import { NewestModels } from '../../components/catalogue/NewestModels';
import { CategoryTiles } from '../../components/home/CategoryTiles';
import { CityHeadline } from '../../components/home/CityHeadline';
import { SearchEntry } from '../../components/home/SearchEntry';
import { Screen } from '../../components/ui';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { NewsFeed } from '../../components/articles/NewsFeed';

export function HomeScreen(): ReactNode {
  // Home does not wait for the catalogue, but fetches it so that search is ready, offline too.
  useCatalogue();
  return (
    <Screen fixed heading={<SearchEntry />}>
      <NewsFeed>
        <CityHeadline />
        <CategoryTiles />
        <NewestModels />
        <MostViewed />
      </NewsFeed>
    </Screen>
  );
}
