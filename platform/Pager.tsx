import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../src/types/platform';

export function Pager({ index, onIndexChange, children }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  useEffect(() => pager.current?.setPage(index), [index]);
  return (
    <PagerView
      ref={pager}
      initialPage={index}
      onPageSelected={event => onIndexChange(event.nativeEvent.position)}
      style={styles.pager}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
