import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { partnerOf } from '../../../domain/chat/thread';
import { useOwner } from '../../hooks/accounts/useSession';
import { useThread } from '../../hooks/chat/useThreads';
import { useLocale } from '../../hooks/useLocale';
import { RiderName } from '../accounts/RiderName';
import { RiderLink } from '../community/RiderLink';
import { Thumb } from '../media/Thumb';
import { LoadedScreen, Row, RowGroup, Screen } from '../ui';
import { Chat } from './Chat';

/** A chat under the plain header: whom it is with, and what it is about. */
export function ThreadPage({ threadId }: { threadId: string }): ReactNode {
  const { t, language } = useLocale();
  const linkTo = useLinkTo();
  const uid = useOwner();
  return (
    <LoadedScreen title={t('chat.title')} source={useThread(threadId)} skeleton={[64, 44, 44]}>
      {thread => {
        const partnerId = partnerOf(thread, uid);
        return (
          <Screen
            fixed
            title={t('chat.title')}
            heading={
              partnerId && (
                <RiderLink uid={partnerId}>
                  <RiderName uid={partnerId} kind="subheading" role="heading" />
                </RiderLink>
              )
            }
            toolbar={
              <RowGroup>
                <Row
                  leading={<Thumb url={thread.photoUrl} />}
                  label={thread.title[language]}
                  onPress={() => linkTo(thread.link)}
                />
              </RowGroup>
            }
          >
            <Chat thread={thread} />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
