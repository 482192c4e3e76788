import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

/** A row that scrolls sideways, out to the edges of the screen. */
export function Rail({
  ref,
  gap = 'sm',
  children,
}: {
  ref?: Ref<ScrollView>;
  gap?: keyof typeof space;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={[styles.content, { gap: space[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  content: { paddingHorizontal: space.gutter },
});
