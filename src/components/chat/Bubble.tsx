import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cautionFor } from '../../../domain/chat/message';
import type { Thread } from '../../../domain/chat/thread';
import { MINUTE } from '../../../domain/core/time';
import { colors, radii, space } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import type { ChatLine } from '../../hooks/chat/useMessages';
import { useLocale } from '../../hooks/useLocale';
import { discardMessage, resendMessage } from '../../stores/outbox';
import { showTime } from '../../utils/dates';
import { RiderName } from '../accounts/RiderName';
import { RiderLink } from '../community/RiderLink';
import { SafetyButton } from '../community/SafetyButton';
import { Button, Column, Inline, Note, Txt } from '../ui';

const PAUSE_MS = 10 * MINUTE;

export interface BubbleProps {
  thread: Thread;
  line: ChatLine;
  previous: ChatLine | undefined;
}

function Progress({ line }: { line: ChatLine }): ReactNode {
  const { t } = useLocale();
  if (line.state === 'sent') return null;
  if (line.state !== 'refused')
    return (
      <Txt kind="caption" ink="dim" style={styles.atEnd}>
        {t('chat.sending')}
      </Txt>
    );
  return (
    <Inline style={styles.atEnd}>
      <Txt kind="caption" ink="bad" role="alert">
        {t('chat.notSent')}
      </Txt>
      <Button look="plain" label={t('common.retry')} onPress={() => resendMessage(line)} />
      <Button look="plain" label={t('common.delete')} onPress={() => discardMessage(line)} />
    </Inline>
  );
}

export function Bubble({ thread, line, previous }: BubbleProps): ReactNode {
  const { t } = useLocale();
  const own = useOwner() === line.userId;
  const caution = thread.cautions && cautionFor(line.text);
  return (
    <Column gap="xs" style={styles.line}>
      {line.sentAt - (previous?.sentAt ?? 0) > PAUSE_MS && (
        <Txt kind="caption" ink="dim" centered style={styles.time}>
          {showTime(line.sentAt, 'moment')}
        </Txt>
      )}
      {thread.group && !own && previous?.userId !== line.userId && (
        <RiderLink uid={line.userId} style={styles.atStart}>
          <RiderName uid={line.userId} kind="caption" ink="soft" />
        </RiderLink>
      )}
      <Inline style={own && styles.ownRow}>
        <View role="article" style={[styles.bubble, own ? styles.own : styles.theirs]}>
          <Txt kind="prose" selectable>
            {line.text}
          </Txt>
        </View>
        {!!line.messageId && (
          <SafetyButton
            type="message"
            id={line.messageId}
            threadId={thread.id}
            authorId={line.userId}
          />
        )}
      </Inline>
      <Progress line={line} />
      {caution && <Note tone="caution" icon={ShieldAlert} text={t(`chat.cautions.${caution}`)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  time: { paddingVertical: space.sm },
  bubble: {
    maxWidth: '82%',
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radii.shelf,
  },
  ownRow: { justifyContent: 'flex-end' },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colors.deep },
  theirs: { borderBottomLeftRadius: space.xs, backgroundColor: colors.raised },
  atStart: { alignSelf: 'flex-start' },
  atEnd: { alignSelf: 'flex-end' },
});
