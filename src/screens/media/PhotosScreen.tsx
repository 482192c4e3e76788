import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '../../components/media/Carousel';
import { Picture } from '../../components/media/Picture';
import { Screen } from '../../components/ui';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

export function PhotosScreen({ route }: ScreenProps<'Photos'>): ReactNode {
  const { t } = useLocale();
  const { urls, index } = route.params;
  return (
    <Screen
      fixed
      title={t('media.photoCount', { count: urls.length })}
      subtitle={t('media.zoomHint')}
    >
      <Carousel
        items={urls}
        initialIndex={index}
        style={styles.fill}
        renderPage={url => (
          <View style={styles.fill}>
            <Zoomable isDoubleTapEnabled style={styles.fill}>
              <Picture whole url={url} size="full" style={styles.fill} />
            </Zoomable>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
