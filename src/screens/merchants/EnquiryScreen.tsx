import { useState, type ReactNode } from 'react';
import { countUnread } from '../../../domain/chat/thread';
import { isOver } from '../../../domain/merchants/dealing';
import { ENQUIRY_TABLE, type Enquiry } from '../../../domain/merchants/enquiry';
import { RiderName } from '../../components/accounts/RiderName';
import { Chat } from '../../components/chat/Chat';
import { EnquiryButtons } from '../../components/merchants/DealingCards';
import { Counterpart } from '../../components/merchants/Reach';
import { QuoteCard, RiderNote } from '../../components/merchants/Receipts';
import { enquiryView } from '../../components/merchants/views';
import { NextStep } from '../../components/steps/NextStep';
import { Timeline } from '../../components/steps/Timeline';
import { Button, Card, Loaded, LoadedScreen, Screen, Section, Tabs } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useThread } from '../../hooks/chat/useThreads';
import { useEnquiry } from '../../hooks/merchants/useDealings';
import { useSide } from '../../hooks/steps/useSteps';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

type Tab = 'quote' | 'chat';

function EnquiryTabs({
  threadId,
  ...tabs
}: {
  threadId: string;
  value: Tab;
  onChange: (tab: Tab) => void;
}): ReactNode {
  const { t } = useLocale();
  const uid = useOwner();
  const thread = useThread(threadId).data;
  return (
    <Tabs
      {...tabs}
      tabs={[
        { value: 'quote', label: t('enquiries.tabs.quote') },
        {
          value: 'chat',
          label: t('enquiries.tabs.chat'),
          count: thread && countUnread(thread, uid),
        },
      ]}
    />
  );
}

function Talk({ threadId }: { threadId: string }): ReactNode {
  return (
    <Loaded source={useThread(threadId)} skeleton={[]}>
      {thread => <Chat thread={thread} />}
    </Loaded>
  );
}

function Particulars({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <NextStep view={enquiryView} doc={enquiry} />
      {enquiry.quote && <QuoteCard quote={enquiry.quote} />}
      <RiderNote note={enquiry.note} />
      <Counterpart collection="enquiries" dealing={enquiry} />
      <Section title={t('steps.timeline')}>
        <Card>
          <Timeline view={enquiryView} doc={enquiry} />
        </Card>
      </Section>
      {useOwner() === enquiry.userId && <EnquiryButtons enquiry={enquiry} />}
    </>
  );
}

function EnquiryPage({ enquiry, firstTab }: { enquiry: Enquiry; firstTab: Tab }): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const [tab, setTab] = useState(firstTab);
  const side = useSide(ENQUIRY_TABLE, enquiry);
  const party = side === 'rider' || side === 'merchant';
  const chatting = party && tab === 'chat';
  const { threadId, groupId } = enquiry;
  const footer =
    side === 'rider' ? (
      <Button
        label={t('enquiries.compare')}
        onPress={() => go.navigate('Quotes', { groupId }, { pop: true })}
      />
    ) : (
      party && !isOver(enquiry) && <EnquiryButtons enquiry={enquiry} />
    );
  return (
    <Screen
      fixed={chatting}
      title={enquiry.merchantName}
      subtitle={enquiry.title[language]}
      heading={
        side === 'merchant' && enquiry.userId ? (
          <RiderName uid={enquiry.userId} kind="subheading" role="heading" />
        ) : undefined
      }
      toolbar={party && <EnquiryTabs threadId={threadId} value={tab} onChange={setTab} />}
      footer={!chatting && footer}
    >
      {chatting ? <Talk threadId={threadId} /> : <Particulars enquiry={enquiry} />}
    </Screen>
  );
}

export function EnquiryScreen({ route: { params } }: ScreenProps<'Enquiry'>): ReactNode {
  return (
    <LoadedScreen source={useEnquiry(params.enquiryId)} skeleton={[130, 260, 120]}>
      {enquiry => (
        <EnquiryPage enquiry={enquiry} firstTab={params.tab === 'chat' ? 'chat' : 'quote'} />
      )}
    </LoadedScreen>
  );
}
