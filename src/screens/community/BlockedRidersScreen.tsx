import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { RiderRow } from '../../components/community/RiderRow';
import { Button, PagedList, Screen } from '../../components/ui';
import { useBlockedIds, useBlocking } from '../../hooks/community/useSafety';
import { useDerived } from '../../hooks/data/useLoad';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

const latestFirst = (ids: string[]): { id: string }[] => ids.map(id => ({ id })).reverse();

export function BlockedRidersScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const setBlocked = useBlocking();
  return (
    <Screen fixed title={t('safety.list.title')}>
      <PagedList
        source={useDerived(useBlockedIds(), latestFirst)}
        skeleton={[60, 60]}
        empty={{
          icon: Ban,
          title: t('safety.list.none'),
          text: t('safety.list.noneHint'),
          action: { label: t('common.goBack'), look: 'outline', onPress: go.goBack },
        }}
        renderItem={({ id }) => (
          <RiderRow uid={id}>
            <Button
              look="plain"
              label={t('safety.unblock')}
              onPress={() => setBlocked(id, false)}
            />
          </RiderRow>
        )}
      />
    </Screen>
  );
}
