import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, space, TOUCH } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { uploadProgress } from '../../stores/uploads';
import { Meter, Tap, Txt } from '../ui';
import { Picture } from './Picture';

export interface PhotoTileProps {
  url: string;
  number: number;
  onRetry: () => void;
  onRemove: () => void;
  onMoveEarlier: () => void;
}

export function PhotoTile({
  url,
  number,
  onRetry,
  onRemove,
  onMoveEarlier,
}: PhotoTileProps): ReactNode {
  const { t } = useLocale();
  const progress = useStore(uploadProgress, state => state[url]);
  return (
    <View style={styles.tile}>
      <Picture url={url} style={StyleSheet.absoluteFill} />
      {typeof progress === 'number' && (
        <View
          role="progressbar"
          aria-label={t('media.uploading', { number })}
          style={[styles.veil, styles.progress]}
        >
          <Meter share={progress} />
        </View>
      )}
      {progress instanceof Error && (
        <Tap
          aria-label={t('media.retryPhoto', { number })}
          onPress={onRetry}
          style={[styles.veil, styles.centre]}
        >
          <RotateCw size={20} color={colors.bad} />
          <Txt kind="tag">{t('common.retry')}</Txt>
        </Tap>
      )}
      <Tap
        aria-label={t('media.removePhoto', { number })}
        onPress={onRemove}
        style={[styles.control, styles.remove]}
      >
        <View style={styles.disc}>
          <X size={14} color={colors.text} />
        </View>
      </Tap>
      {number > 1 && (
        <Tap
          aria-label={t('media.moveEarlier', { number })}
          onPress={onMoveEarlier}
          style={[styles.control, styles.move]}
        >
          <View style={styles.disc}>
            <ArrowLeft size={14} color={colors.text} />
          </View>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radii.input, overflow: 'hidden' },
  veil: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.scrim },
  progress: { padding: space.md },
  centre: { alignItems: 'center', gap: space.xs },
  control: { position: 'absolute', width: TOUCH, height: TOUCH, padding: space.xs },
  remove: { top: 0, right: 0, alignItems: 'flex-end' },
  move: { bottom: 0, left: 0, alignItems: 'flex-start', justifyContent: 'flex-end' },
  disc: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
