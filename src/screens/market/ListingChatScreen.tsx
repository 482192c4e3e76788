import type { ReactNode } from 'react';
import { ThreadPage } from '../../components/chat/ThreadPage';
import { LoadedScreen } from '../../components/ui';
import { useThreadAbout } from '../../hooks/market/useTrades';
import type { ScreenProps } from '../../types/routes';

export function ListingChatScreen({ route }: ScreenProps<'ListingChat'>): ReactNode {
  return (
    <LoadedScreen source={useThreadAbout(route.params.listingId)} skeleton={[64, 44, 44]}>
      {threadId => <ThreadPage threadId={threadId} />}
    </LoadedScreen>
  );
}
