import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { CircleDirectory, GroupDirectory } from '../../components/community/Directories';
import { JoinedFeed, LatestFeed } from '../../components/community/Feeds';
import { WriteButton } from '../../components/community/WriteButton';
import { IconButton, Screen, Tabs } from '../../components/ui';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

const PAGES = {
  latest: LatestFeed,
  joined: JoinedFeed,
  circles: CircleDirectory,
  groups: GroupDirectory,
};
const TABS = Object.keys(PAGES) as (keyof typeof PAGES)[];

export function CirclesScreen({ route }: ScreenProps<'Circles'>): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [tab, setTab] = useState(TABS.find(name => name === route.params?.tab) ?? 'latest');
  const Page = PAGES[tab];
  return (
    <Screen
      fixed
      title={t('community.title')}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('community.search')}
            onPress={() => go.navigate('Search')}
          />
          <WriteButton />
        </>
      }
      toolbar={
        <Tabs
          tabs={TABS.map(value => ({ value, label: t(`community.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <Page onBrowse={() => setTab('circles')} />
    </Screen>
  );
}
