import { LinearGradient } from 'expo-linear-gradient';
import House from 'lucide-react-native/icons/house';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RideButton } from '../components/rides/RideButton';
import { Tap, Txt } from '../components/ui';
import { colors, DOCK_HEIGHT, radii, space } from '../constants/theme';
import { useUnreadMessages } from '../hooks/chat/useThreads';
import { useUnread } from '../hooks/inbox/useInbox';
import { useGo } from '../hooks/useGo';
import { useLocale } from '../hooks/useLocale';

const STOPS = [
  { name: 'Home', icon: House, label: 'home.tab' },
  { name: 'Market', icon: Tag, label: 'market.tab' },
  { name: 'Circles', icon: UsersRound, label: 'community.title' },
  { name: 'Me', icon: UserRound, label: 'accounts.me' },
] as const;

export function isTopLevel(name: string): boolean {
  return STOPS.some(stop => stop.name === name);
}

function DockStop({
  stop: { name, icon: Icon, label },
  active,
}: {
  stop: (typeof STOPS)[number];
  active: boolean;
}): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const unread = useUnread().count + useUnreadMessages() > 0 && name === 'Me';

  // Home stays at the bottom of the stack, so Back from any other stop leads there.
  const open = (): void => {
    const home = { name: 'Home' as const, key: go.getState().routes[0]?.key };
    if (!active) go.reset({ routes: name === 'Home' ? [home] : [home, { name }] });
  };

  return (
    <Tap
      role="link"
      aria-label={t(label)}
      accessibilityState={{ selected: active }}
      accessibilityHint={unread ? t('inbox.unread') : undefined}
      onPress={open}
      style={styles.stop}
    >
      <View>
        <Icon size={22} color={active ? colors.accent : colors.soft} />
        {unread && <View testID="unread-dot" style={styles.dot} />}
      </View>
      <Txt
        kind="tag"
        ink={active ? 'accent' : 'soft'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {t(label)}
      </Txt>
    </Tap>
  );
}

export function Dock({ current }: { current: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { paddingBottom: Math.max(insets.bottom, space.row) }]}>
      <LinearGradient colors={[colors.clear, colors.page]} style={styles.fade} />
      <View role="navigation" style={styles.dock}>
        {STOPS.map((stop, index) => (
          <Fragment key={stop.name}>
            {index === Math.ceil(STOPS.length / 2) && <RideButton />}
            <DockStop stop={stop} active={stop.name === current} />
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.lg,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dock: {
    height: DOCK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  stop: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 2 },
  dot: {
    position: 'absolute',
    top: -1,
    right: -5,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.heart,
  },
});
