import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Circle } from '../../../domain/community/circle';
import { nameIn } from '../../../domain/core/language';
import { textIn } from '../../../domain/input/bilingual';
import { cityName } from '../../../domain/places/cities';
import { colors, panel, radii, space, tints } from '../../constants/theme';
import { useMembership, useOpenCircle } from '../../hooks/community/useCircles';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Avatar } from '../accounts/Avatar';
import { Picture } from '../media/Picture';
import { Chip, Column, Inline, Tap, Txt } from '../ui';

const EMBLEMS = {
  model: [Motorbike, 'accent'],
  region: [MapPinned, 'good'],
  beginner: [GraduationCap, 'caution'],
} as const;

export function CircleFace({ circle, size }: { circle: Circle; size: number }): ReactNode {
  const plate = [styles.plate, { width: size, height: size }];
  if (circle.photoUrl) return <Picture url={circle.photoUrl} style={plate} />;
  if (circle.kind === 'group')
    return <Avatar rider={{ displayName: circle.name, avatarUrl: null }} size={size} />;
  const [Icon, tone] = EMBLEMS[circle.kind];
  return (
    <View style={[plate, { backgroundColor: tints[tone] }]}>
      <Icon size={size / 2} color={colors[tone]} strokeWidth={1.8} />
    </View>
  );
}

export function CircleRow({ circle }: { circle: Circle }): ReactNode {
  const { t, language } = useLocale();
  const open = useOpenCircle();
  const { joined, toggle } = useMembership(circle.id);
  const about = textIn(language, circle.about);
  return (
    <Inline style={styles.row}>
      <Tap onPress={() => open(circle)} style={styles.circle}>
        <CircleFace circle={circle} size={48} />
        <Column fill>
          <Txt kind="label" numberOfLines={2}>
            {nameIn(language, circle)}
          </Txt>
          <Txt kind="caption" ink="soft" numberOfLines={1}>
            {dotted(
              circle.city && cityName(language, circle.city),
              t('community.members.count', { count: circle.memberCount }),
            )}
          </Txt>
          {about !== '' && (
            <Txt kind="caption" ink="dim" numberOfLines={1}>
              {about}
            </Txt>
          )}
        </Column>
      </Tap>
      <Chip
        role="checkbox"
        active={joined}
        label={t(joined ? 'community.joined' : 'community.join')}
        onPress={toggle}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.row },
  row: { ...panel, paddingHorizontal: space.row },
  circle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingVertical: space.row,
  },
});
