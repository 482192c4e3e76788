import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Thumb } from '../../components/media/Thumb';
import { DESCRIPTIONS } from '../../components/staff/editor/descriptions';
import {
  Column,
  IconButton,
  PagedList,
  Pill,
  Row,
  RowGroup,
  Screen,
  SearchBox,
  Tabs,
} from '../../components/ui';
import { useEntries } from '../../hooks/staff/useEntries';
import { useSettled } from '../../hooks/useSettled';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

const SHELVES = ['current', 'archived'] as const;

export function EntriesScreen({ route }: ScreenProps<'Entries'>): ReactNode {
  const { kind } = route.params;
  const { icon } = DESCRIPTIONS[kind];
  const { t, language } = useLocale();
  const go = useGo();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('current');
  const [typed, setTyped] = useState('');
  const entries = useEntries({
    kind,
    archived: shelf === 'archived',
    query: useSettled(typed.trim()),
  });
  const add = { label: t('staff.editor.add'), onPress: () => go.navigate('EditEntry', { kind }) };

  return (
    <Screen
      fixed
      title={t(`staff.kinds.${kind}`)}
      actions={<IconButton icon={Plus} {...add} />}
      toolbar={
        <Column gap="row">
          <Tabs
            tabs={SHELVES.map(value => ({ value, label: t(`staff.editor.${value}`) }))}
            value={shelf}
            onChange={setShelf}
          />
          {shelf === 'current' && (
            <SearchBox label={t('staff.editor.search')} value={typed} onChange={setTyped} />
          )}
        </Column>
      }
    >
      <PagedList
        source={entries}
        skeleton={[64, 64, 64, 64]}
        empty={{ icon, title: t('staff.editor.empty'), action: add }}
        renderItem={({ id, title, detail, photoUrl, draft }) => (
          <RowGroup>
            <Row
              icon={icon}
              leading={photoUrl === undefined ? undefined : <Thumb url={photoUrl} />}
              label={title[language] || title.zh}
              detail={detail}
              trailing={draft ? <Pill tone="caution" label={t('staff.editor.draft')} /> : undefined}
              onPress={() => go.navigate('EditEntry', { kind, id })}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
