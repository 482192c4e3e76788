import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoSize } from '../../../domain/media/media';
import { colors } from '../../constants/theme';
import { usePictureSource } from '../../hooks/media/usePictureSource';
import { useOnReconnect } from '../../hooks/data/useConnection';

export interface PictureProps {
  url: string | null | undefined;
  size?: PhotoSize;
  /** Shows the whole picture, with nothing behind it. */
  whole?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Picture({ url = null, size = 'list', whole, style }: PictureProps): ReactNode {
  const source = usePictureSource(url, size);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  useOnReconnect(() => setFailedUrl(null));

  return (
    <View style={[styles.frame, !whole && styles.backing, style]}>
      {url === null || failedUrl === url ? (
        <ImageIcon size={24} color={colors.outline} />
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={url}
          contentFit={whole ? 'contain' : 'cover'}
          cachePolicy={source?.headers ? 'none' : 'memory-disk'}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  backing: { backgroundColor: colors.raised },
});
