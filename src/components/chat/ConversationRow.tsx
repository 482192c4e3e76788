import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { threadLink, countUnread } from '../../../domain/chat/thread';
import { panel, space } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useBlockedIds, useHasBlocked } from '../../hooks/community/useSafety';
import { useLocale } from '../../hooks/useLocale';
import type { Conversation } from '../../services/chat/threads';
import { showAge } from '../../utils/dates';
import { Avatar } from '../accounts/Avatar';
import { Column, Inline, Tap, Txt } from '../ui';
import { CountBadge } from '../ui/Pill';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t, language } = useLocale();
  const linkTo = useLinkTo();
  const { group, partner, lastText, lastAt } = conversation;
  const title = conversation.title[language];
  const face = group ? { displayName: title, avatarUrl: conversation.photoUrl } : partner;
  const blocked = useHasBlocked(conversation.lastUserId);
  const unread = countUnread(conversation, useOwner(), useBlockedIds().data);
  return (
    <Tap
      accessibilityHint={unread > 0 ? t('inbox.unread') : undefined}
      onPress={() => linkTo(threadLink(conversation))}
      style={styles.row}
    >
      <Avatar rider={face} size={48} />
      <Column fill>
        <Inline>
          <Txt kind="label" numberOfLines={1} style={styles.words}>
            {face?.displayName ?? t('accounts.formerRider')}
          </Txt>
          <Txt kind="caption" ink="dim">
            {showAge(lastAt ?? 0)}
          </Txt>
        </Inline>
        {!group && (
          <Txt kind="caption" ink="accent" numberOfLines={1}>
            {title}
          </Txt>
        )}
        <Inline>
          <Txt ink={unread > 0 ? 'text' : 'soft'} numberOfLines={1} style={styles.words}>
            {blocked ? t('safety.blocked') : lastText}
          </Txt>
          <CountBadge count={unread} />
        </Inline>
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { ...panel, flexDirection: 'row', alignItems: 'center', gap: space.row, padding: space.row },
  words: { flex: 1 },
});
