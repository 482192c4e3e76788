import { useLinkTo } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Tag from 'lucide-react-native/icons/tag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTICE_TEMPLATES, noticeText, type Notice } from '../../../domain/inbox/notice';
import type { NoticeKind } from '../../../domain/inbox/template';
import { colors, panel, radii, space, tints } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { showAge } from '../../utils/dates';
import { Column, Tap, Txt } from '../ui';

export const KIND_ICONS: Record<NoticeKind, LucideIcon> = {
  account: ShieldCheck,
  trades: Handshake,
  gear: Package,
  bookings: CalendarCheck,
  watching: Tag,
  comments: MessageSquare,
  groupRides: CalendarDays,
  messages: MessageCircle,
};

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { t, language } = useLocale();
  const linkTo = useLinkTo();
  const { title, body } = noticeText(language, notice);
  const Icon = KIND_ICONS[NOTICE_TEMPLATES[notice.key].kind];
  return (
    <Tap onPress={() => linkTo(notice.link)} style={styles.card}>
      <View style={styles.disc}>
        <Icon size={18} color={colors.accent} />
      </View>
      <Column fill gap="xs">
        <Txt kind="label">{title}</Txt>
        <Txt ink="soft">{body}</Txt>
        <Txt kind="caption" ink="dim">
          {showAge(notice.createdAt)}
        </Txt>
      </Column>
      {!notice.read && <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    ...panel,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.row,
    padding: space.md,
  },
  disc: { padding: 9, borderRadius: radii.pill, backgroundColor: tints.accent },
  dot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.heart,
  },
});
