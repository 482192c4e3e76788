import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { usePlatform } from '../../context/platform';

export interface CarouselProps<Item> {
  items: readonly Item[];
  renderPage: (item: Item, index: number) => ReactNode;
  initialIndex?: number;
  style: StyleProp<ViewStyle>;
}

/** Swipeable pages with dots. It draws only the current page and its neighbours. */
export function Carousel<Item>({
  items,
  renderPage,
  initialIndex = 0,
  style,
}: CarouselProps<Item>): ReactNode {
  const { Pager } = usePlatform();
  const [current, setCurrent] = useState(initialIndex);
  return (
    <View style={style}>
      <Pager index={current} onIndexChange={setCurrent}>
        {items.map((item, index) => (
          <View key={index} collapsable={false} style={styles.page}>
            {Math.abs(index - current) <= 1 && renderPage(item, index)}
          </View>
        ))}
      </Pager>
      {items.length > 1 && (
        <View style={styles.dots}>
          {items.map((_, index) => (
            <View key={index} style={[styles.dot, index === current && styles.currentDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', height: '100%' },
  dots: {
    position: 'absolute',
    top: space.row,
    right: space.row,
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 5, height: 4, borderRadius: radii.pill, backgroundColor: colors.dim },
  currentDot: { width: 18, backgroundColor: colors.text },
});
