import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { STAGES, type Stage } from '../../../domain/merchants/dealing';
import type { Merchant } from '../../../domain/merchants/merchant';
import { BookingCard, EnquiryCard } from '../../components/merchants/DealingCards';
import { LoadedScreen, PagedList, Screen, Tabs } from '../../components/ui';
import { useOwnMerchant } from '../../hooks/merchants/useBusiness';
import { useReceived, useReceivedCount } from '../../hooks/merchants/useDealings';
import { useLocale } from '../../hooks/useLocale';

function Received({ merchant }: { merchant: Merchant }): ReactNode {
  const { t } = useLocale();
  const [stage, setStage] = useState<Stage>('waiting');
  const items = useReceived(merchant, stage);
  const counts = {
    waiting: useReceivedCount(merchant, 'waiting'),
    active: useReceivedCount(merchant, 'active'),
    over: 0,
  };
  return (
    <Screen
      fixed
      title={t('business.inbox.title')}
      subtitle={merchant.name}
      toolbar={
        <Tabs
          tabs={STAGES.map(value => ({
            value,
            label: t(`business.inbox.${value}`),
            count: counts[value],
          }))}
          value={stage}
          onChange={setStage}
        />
      }
    >
      <PagedList
        key={stage}
        source={items}
        skeleton={[180, 180, 180]}
        empty={{
          icon: Inbox,
          title: t('business.inbox.empty'),
          text: t('business.inbox.emptyHint'),
          action: {
            label: t('common.refresh'),
            look: 'outline',
            onPress: () => void items.reload(),
          },
        }}
        renderItem={item =>
          'quote' in item ? <EnquiryCard enquiry={item} /> : <BookingCard booking={item} />
        }
      />
    </Screen>
  );
}

export function MerchantInboxScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <LoadedScreen title={t('business.inbox.title')} source={useOwnMerchant()}>
      {merchant => <Received merchant={merchant} />}
    </LoadedScreen>
  );
}
