import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, type Tone } from '../../constants/theme';
import type { RecorderControls, RecorderStatus } from '../../hooks/rides/useRecorder';
import { useLocale } from '../../hooks/useLocale';
import { Inline, Tap, Txt } from '../ui';

function GloveButton({
  icon: Icon,
  label,
  tone,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  tone: Tone;
  onPress: () => void;
}): ReactNode {
  return (
    <Tap onPress={onPress} style={[styles.button, { backgroundColor: colors[tone] }]}>
      <Icon size={20} color={colors.onAccent} fill={colors.onAccent} />
      <Txt kind="subheading" ink="onAccent" maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Tap>
  );
}

export function RecorderButtons({
  status,
  controls: { record, pause, stop },
}: {
  status: RecorderStatus;
  controls: RecorderControls;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Inline gap="row">
      {status === 'recording' ? (
        <GloveButton
          icon={Pause}
          tone="caution"
          label={t('rides.recorder.pause')}
          onPress={pause.start}
        />
      ) : (
        <GloveButton
          icon={Play}
          tone="accent"
          label={t(status === 'idle' ? 'rides.recorder.start' : 'rides.recorder.resume')}
          onPress={() => record.start('foreground')}
        />
      )}
      {status !== 'idle' && (
        <GloveButton
          icon={Square}
          tone="bad"
          label={t('rides.recorder.stop')}
          onPress={stop.start}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radii.pill,
  },
});
