import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { showMobile } from '../../../domain/input/phone';
import { cityName } from '../../../domain/places/cities';
import { standingChangesFor, type Person } from '../../../domain/staff/people';
import { Avatar } from '../../components/accounts/Avatar';
import { AuditCard } from '../../components/staff/AuditCard';
import { PersonPill } from '../../components/staff/PersonPill';
import { StandingButton } from '../../components/staff/StandingButton';
import {
  Card,
  Column,
  FactLines,
  Inline,
  LoadedScreen,
  Note,
  PagedList,
  Screen,
  Txt,
} from '../../components/ui';
import { useAuditLog, usePerson } from '../../hooks/staff/usePeople';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';
import { showTime } from '../../utils/dates';

function Record({ person }: { person: Person }): ReactNode {
  const { t, language } = useLocale();
  const facts = [
    { label: t('accounts.email'), value: person.email ?? '—' },
    { label: t('accounts.phone'), value: showMobile(person.phone ?? '—') },
    { label: t('common.city'), value: cityName(language, person.city) },
    { label: t('staff.people.joined'), value: showTime(person.createdAt, 'date') },
  ];
  return (
    <>
      <Card>
        <Inline gap="row">
          <Avatar rider={person} size={52} />
          <Column fill>
            <Txt kind="subheading">{person.displayName}</Txt>
          </Column>
          <PersonPill person={person} />
        </Inline>
        <FactLines facts={facts} />
      </Card>
      {!person.verified && <Note tone="caution" text={t('staff.people.unverified')} />}
      {!!person.statusReason && <Note tone="bad" text={person.statusReason} />}
      <Inline>
        {standingChangesFor(person).map(change => (
          <StandingButton key={change} person={person} change={change} />
        ))}
      </Inline>
      <Txt kind="heading" role="heading">
        {t('staff.people.history')}
      </Txt>
    </>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const { t } = useLocale();
  const source = usePerson(route.params.uid);
  const history = useAuditLog(route.params.uid);
  return (
    <LoadedScreen source={source}>
      {person => (
        <Screen fixed title={t('accounts.groups.account')}>
          <PagedList
            source={history}
            header={<Record person={person} />}
            skeleton={[90]}
            empty={{ icon: ScrollText, title: t('staff.log.empty') }}
            renderItem={entry => <AuditCard entry={entry} />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
