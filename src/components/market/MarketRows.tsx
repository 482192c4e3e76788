import Bookmark from 'lucide-react-native/icons/bookmark';
import Handshake from 'lucide-react-native/icons/handshake';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Row, RowGroup } from '../ui';

export function MarketRows(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <RowGroup title={t('market.usedBikes')}>
      <Row icon={Handshake} label={t('escrow.orders')} onPress={() => go.navigate('Trades')} />
      <Row icon={Tag} label={t('market.own.title')} onPress={() => go.navigate('OwnListings')} />
      <Row
        icon={Bookmark}
        label={t('market.searches.title')}
        onPress={() => go.navigate('SavedSearches')}
      />
      <Row
        icon={Wallet}
        label={t('payments.payout.title')}
        onPress={() => go.navigate('PayoutAccount')}
      />
    </RowGroup>
  );
}
