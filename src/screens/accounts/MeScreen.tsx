import Bell from 'lucide-react-native/icons/bell';
import FilePen from 'lucide-react-native/icons/file-pen';
import Heart from 'lucide-react-native/icons/heart';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { IdentityCard } from '../../components/accounts/IdentityCard';
import { MessagesRow } from '../../components/chat/MessagesRow';
import { CommunityRows } from '../../components/community/CommunityRows';
import { MarketRows } from '../../components/market/MarketRows';
import { QueueRow } from '../../components/queue/QueueRow';
import { ShopRows } from '../../components/shop/ShopRows';
import { StaffRows } from '../../components/staff/StaffRows';
import { Row, RowGroup, Screen } from '../../components/ui';
import { useHasAccess } from '../../hooks/accounts/useSession';
import { useDraftList } from '../../hooks/forms/useDraftList';
import { useUnread } from '../../hooks/inbox/useInbox';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { BusinessRows, DealingRows } from '../../components/merchants/MeRows';

export function MeScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const unread = useUnread().count;
  const drafts = useDraftList().length;
  return (
    <Screen title={t('accounts.me')}>
      <IdentityCard />
      <RowGroup>
        <Row
          icon={Bell}
          label={t('inbox.title')}
          count={unread}
          onPress={() => go.navigate('Inbox')}
        />
        <MessagesRow />
      </RowGroup>
      {useHasAccess('merchant') && <BusinessRows />}
      {useHasAccess('staff') && (
        <RowGroup title={t('queue.group')}>
          <QueueRow />
          <StaffRows />
        </RowGroup>
      )}
      <RowGroup title={t('accounts.groups.mine')}>
        <Row
          icon={Motorbike}
          label={t('accounts.garage.title')}
          onPress={() => go.navigate('Garage')}
        />
        <Row icon={Route} label={t('rides.mine.title')} onPress={() => go.navigate('MyRides')} />
        <CommunityRows />
        <Row
          icon={Heart}
          label={t('accounts.favourites.title')}
          onPress={() => go.navigate('Favourites')}
        />
        <Row
          icon={FilePen}
          label={t('accounts.drafts.title')}
          count={drafts}
          onPress={() => go.navigate('Drafts')}
        />
      </RowGroup>
      <ShopRows />
      <MarketRows />
      <DealingRows />
      <RowGroup title={t('accounts.groups.account')}>
        <Row
          icon={ShieldCheck}
          label={t('accounts.security')}
          onPress={() => go.navigate('Security')}
        />
        <Row
          icon={Settings}
          label={t('accounts.settings.title')}
          onPress={() => go.navigate('Settings')}
        />
      </RowGroup>
    </Screen>
  );
}
