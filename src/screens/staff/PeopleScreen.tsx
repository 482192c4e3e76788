import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { showMobile } from '../../../domain/input/phone';
import { Avatar } from '../../components/accounts/Avatar';
import { PersonPill } from '../../components/staff/PersonPill';
import { PagedList, Row, RowGroup, Screen, SearchBox, Txt } from '../../components/ui';
import { usePeople } from '../../hooks/staff/usePeople';
import { useSettled } from '../../hooks/useSettled';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function PeopleScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [typed, setTyped] = useState('');
  const query = useSettled(typed.trim());
  const people = usePeople(query);
  return (
    <Screen
      fixed
      title={t('staff.people.title')}
      toolbar={<SearchBox label={t('staff.people.search')} value={typed} onChange={setTyped} />}
    >
      <PagedList
        source={people}
        skeleton={[56, 56, 56]}
        header={
          query === '' && (
            <Txt kind="eyebrow" ink="accent">
              {t('staff.people.current')}
            </Txt>
          )
        }
        empty={{
          icon: UserSearch,
          title: t('staff.people.none'),
          text: t('staff.people.noneHint'),
          action: { label: t('staff.people.current'), onPress: () => setTyped('') },
        }}
        renderItem={person => (
          <RowGroup>
            <Row
              leading={<Avatar rider={person} />}
              label={person.displayName}
              detail={person.email ?? showMobile(person.phone ?? '')}
              trailing={<PersonPill person={person} />}
              onPress={() => go.navigate('Person', { uid: person.id })}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
