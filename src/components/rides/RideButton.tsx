import { LinearGradient } from 'expo-linear-gradient';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { useRecorderStatus } from '../../hooks/rides/useRecorder';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Tap, Txt } from '../ui';

const LOOKS = {
  idle: { icon: Navigation, ink: 'soft', fill: [colors.accent, colors.deep] },
  recording: { icon: CircleDot, ink: 'bad', fill: [colors.bad, colors.heart] },
  paused: { icon: Pause, ink: 'caution', fill: [colors.caution, colors.bad] },
} as const;

/** The raised button in the middle of the dock. */
export function RideButton(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const status = useRecorderStatus();
  const { icon: Icon, ink, fill } = LOOKS[status];
  return (
    <Tap role="link" onPress={() => go.navigate('Recorder')} style={styles.button}>
      <LinearGradient colors={fill} style={styles.disc}>
        <Icon size={26} color={colors.onAccent} strokeWidth={2.4} />
      </LinearGradient>
      <Txt kind="tag" ink={ink} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {t(`rides.status.${status}`)}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingBottom: 11,
  },
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
