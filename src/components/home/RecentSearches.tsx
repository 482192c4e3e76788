import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useOwner } from '../../hooks/accounts/useSession';
import { useLocale } from '../../hooks/useLocale';
import { searchesStore } from '../../stores/searches';
import { Chip, Inline, Section } from '../ui';

export function RecentSearches({ onPick }: { onPick: (query: string) => void }): ReactNode {
  const { t } = useLocale();
  const store = searchesStore(useOwner());
  const { recent } = useStore(store);
  if (recent.length === 0) return null;
  return (
    <Section
      title={t('home.recentSearches')}
      action={{ label: t('common.clear'), onPress: () => store.setState({ recent: [] }) }}
    >
      <Inline wrap>
        {recent.map(query => (
          <Chip key={query} icon={History} label={query} onPress={() => onPick(query)} />
        ))}
      </Inline>
    </Section>
  );
}
