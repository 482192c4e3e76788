import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { partnerOf, type Thread } from '../../../domain/chat/thread';
import { colors, space } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useMessages } from '../../hooks/chat/useMessages';
import { useReading } from '../../hooks/chat/useThreads';
import { useUnblocked } from '../../hooks/community/useSafety';
import { useLocale } from '../../hooks/useLocale';
import { UnlessBlocked } from '../community/UnlessBlocked';
import { Button, Column, EmptyState, Loaded, Note } from '../ui';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

function Lines({ thread }: { thread: Thread }): ReactNode {
  const { t } = useLocale();
  const { loadMore, loadingMore, ...messages } = useUnblocked(useMessages(thread.id), 'userId');
  return (
    <Loaded source={messages} skeleton={[44, 44, 44]}>
      {lines =>
        lines.length === 0 ? (
          <EmptyState
            icon={MessageCircle}
            title={t('chat.blank')}
            text={t(thread.cautions ? 'chat.tradeHint' : 'chat.blankHint')}
          />
        ) : (
          <FlatList
            inverted
            tabIndex={0}
            data={lines}
            renderItem={({ item, index }) => (
              <Bubble thread={thread} line={item} previous={lines[index + 1]} />
            )}
            onEndReached={loadMore}
            onEndReachedThreshold={0.3}
            ListFooterComponent={
              loadMore && (
                <Button
                  look="plain"
                  label={t('chat.earlier')}
                  busy={loadingMore}
                  onPress={loadMore}
                />
              )
            }
            initialNumToRender={20}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
          />
        )
      }
    </Loaded>
  );
}

/** A thread's messages and composer. It fills what is left of a `Screen` with `fixed` set; `useThread` loads its thread. */
export function Chat({ thread }: { thread: Thread }): ReactNode {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const partnerId = partnerOf(thread, useOwner());
  useReading(thread);
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.chat}
    >
      <Column fill style={styles.lines}>
        <Lines key={thread.id} thread={thread} />
      </Column>
      <View style={[styles.foot, { paddingBottom: bottom + space.sm }]}>
        {thread.group || thread.memberIds.length > 1 ? (
          <UnlessBlocked uid={partnerId}>
            <Composer threadId={thread.id} />
          </UnlessBlocked>
        ) : (
          <Note text={t('chat.partnerLeft')} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  lines: { paddingHorizontal: space.gutter, overflow: 'hidden' },
  content: { paddingVertical: space.sm },
  foot: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
});
