import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Tap } from '../ui';
import { Carousel } from './Carousel';
import { Picture, type PictureProps } from './Picture';

interface PhotoProps extends Pick<PictureProps, 'size' | 'style'> {
  urls: readonly string[];
  index: number;
}

/** One of several photos, which opens them all to zoom. */
export function ZoomablePhoto({ urls, index, size, style }: PhotoProps): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Tap
      aria-label={t('media.photoOf', { number: index + 1, total: urls.length })}
      onPress={() => go.navigate('Photos', { urls: [...urls], index })}
      style={style}
    >
      <Picture url={urls[index]} size={size} style={styles.fill} />
    </Tap>
  );
}

/** The full-width photos at the top of a detail screen. */
export function Gallery({ urls }: { urls: readonly string[] }): ReactNode {
  if (urls.length === 0) return <Picture url={null} style={styles.missing} />;
  return (
    <View style={styles.gallery}>
      <Carousel
        items={urls}
        style={styles.fill}
        renderPage={(_, index) => (
          <ZoomablePhoto urls={urls} index={index} size="gallery" style={styles.fill} />
        )}
      />
      <LinearGradient colors={[colors.clear, colors.page]} style={styles.fade} />
    </View>
  );
}

/** Photos in rows of three, inside a card. */
export function PhotoGrid({ urls }: { urls: readonly string[] }): ReactNode {
  if (urls.length === 0) return null;
  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <View key={`${index}-${url}`} style={styles.cell}>
          <ZoomablePhoto urls={urls} index={index} style={styles.thumb} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gallery: {
    aspectRatio: 5 / 4,
    marginHorizontal: -space.gutter,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: space.xxl,
    pointerEvents: 'none',
  },
  missing: { height: 140, borderRadius: radii.lead },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', padding: 3 },
  thumb: { aspectRatio: 1, borderRadius: radii.input, overflow: 'hidden' },
});
