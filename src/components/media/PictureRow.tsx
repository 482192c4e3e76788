import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { panel, space } from '../../constants/theme';
import { Column, Inline, Tap, Txt } from '../ui';
import { Picture } from './Picture';

export interface PictureRowProps {
  photoUrl?: string | null;
  /** Stands in place of the photo. */
  drawing?: ReactNode;
  title: string;
  /** Short lines under the title. */
  facts: readonly string[];
  price?: string;
  /** Stands beside the price. */
  aside?: ReactNode;
  /** Lies over the picture's corner. */
  badge?: ReactNode;
  /** A control of its own in the corner, such as a heart. */
  corner?: ReactNode;
  onPress: () => void;
}

/** The row of every list of things with a picture. */
export function PictureRow({
  photoUrl,
  drawing,
  title,
  facts,
  price,
  aside,
  badge,
  corner,
  onPress,
}: PictureRowProps): ReactNode {
  return (
    <View>
      <Tap onPress={onPress} style={styles.row}>
        {drawing ? (
          <View style={styles.picture}>{drawing}</View>
        ) : (
          <Picture url={photoUrl} style={styles.picture} />
        )}
        <Column fill gap="xs" style={styles.words}>
          <Column style={styles.top}>
            <Txt kind="name" numberOfLines={2} style={!!corner && styles.besideCorner}>
              {title}
            </Txt>
            {facts.filter(Boolean).map(fact => (
              <Txt key={fact} kind="fact" ink="soft" numberOfLines={1}>
                {fact}
              </Txt>
            ))}
          </Column>
          <Inline spread wrap>
            {!!price && <Txt kind="price">{price}</Txt>}
            {aside}
          </Inline>
        </Column>
        <View style={styles.badge}>{badge}</View>
      </Tap>
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...panel, flexDirection: 'row', overflow: 'hidden' },
  picture: { width: 124, maxWidth: '40%', minHeight: 124 },
  words: { justifyContent: 'space-between', padding: space.row },
  top: { gap: 2 },
  besideCorner: { marginRight: space.lg },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
  corner: { position: 'absolute', top: 2, right: 0 },
});
