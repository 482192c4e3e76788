import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { panel, radii, space } from '../../constants/theme';
import { Column, Tap, Txt } from '../ui';
import { Picture } from './Picture';

export interface PictureTileProps {
  photoUrl: string | null | undefined;
  title: string;
  fact: string;
  price?: string;
  /** Fills a grid's column. Otherwise it has the width of a card on a `Rail`. */
  fluid?: boolean;
  onPress: () => void;
}

export function PictureTile({
  photoUrl,
  title,
  fact,
  price,
  fluid,
  onPress,
}: PictureTileProps): ReactNode {
  return (
    <Tap onPress={onPress} style={[styles.tile, !fluid && styles.onRail]}>
      <Picture url={photoUrl} style={styles.picture} />
      <Column style={styles.words}>
        <Txt kind="label" numberOfLines={1}>
          {title}
        </Txt>
        <Txt kind="fact" ink="soft" numberOfLines={1}>
          {fact}
        </Txt>
        {!!price && <Txt kind="price">{price}</Txt>}
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: { ...panel, borderRadius: radii.shelf, overflow: 'hidden' },
  onRail: { width: 168 },
  picture: { aspectRatio: 4 / 3 },
  words: { gap: 2, padding: space.row },
});
