import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { OPEN_KINDS } from '../../../domain/community/circle';
import { useCity } from '../../hooks/accounts/usePreferences';
import { useCircles, useGroupHits } from '../../hooks/community/useCircles';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Chip, CityChip, Column, Inline, PagedList, Rail, SearchBox } from '../ui';
import { CircleRow } from './CircleRow';

const SKELETON = [80, 80, 80, 80];

export function CircleDirectory(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [kind, setKind] = useState<(typeof OPEN_KINDS)[number]>();
  return (
    <PagedList
      source={useCircles({ kinds: kind ? [kind] : OPEN_KINDS })}
      skeleton={SKELETON}
      header={
        <Rail>
          {[undefined, ...OPEN_KINDS].map(value => (
            <Chip
              key={value ?? 'all'}
              role="radio"
              label={t(`community.filters.${value ?? 'all'}`)}
              active={value === kind}
              onPress={() => setKind(value)}
            />
          ))}
        </Rail>
      }
      empty={{
        icon: UsersRound,
        title: t('community.none'),
        text: t('community.noneHint'),
        action: { label: t('catalogue.finder.open'), onPress: () => go.navigate('Finder') },
      }}
      renderItem={circle => <CircleRow circle={circle} />}
    />
  );
}

export function GroupDirectory(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [city, setCity] = useState<string | undefined>(useCity());
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const inCity = useCircles({ kinds: ['group'], city });
  const hits = useGroupHits(query);
  const start = { label: t('community.groups.start'), onPress: () => go.navigate('EditGroup') };
  return (
    <PagedList
      source={searching ? hits : inCity}
      skeleton={SKELETON}
      header={
        <Column gap="xs">
          <SearchBox label={t('community.groups.search')} value={query} onChange={setQuery} />
          {!searching && (
            <Inline spread wrap>
              <CityChip value={city} onChange={setCity} onClear={() => setCity(undefined)} />
              <Chip icon={Plus} {...start} />
            </Inline>
          )}
        </Column>
      }
      empty={{
        icon: UsersRound,
        title: t('community.groups.none'),
        text: t('community.groups.noneHint'),
        action: start,
      }}
      renderItem={group => <CircleRow circle={group} />}
    />
  );
}
