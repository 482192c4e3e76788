import {
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
} from 'react';
import type { PagerProps } from '../../src/types/platform';

const DRAG_TO_TURN = 40;

/** Pages that snap as they scroll. A mouse can drag them too. */
export function Pager({ index, onIndexChange, children }: PagerProps): ReactNode {
  const strip = useRef<HTMLDivElement>(null);
  const dragFrom = useRef(0);

  useLayoutEffect(() => {
    strip.current?.scrollTo({ left: index * strip.current.clientWidth });
  }, [index]);

  const endDrag = (event: MouseEvent): void => {
    const dragged = dragFrom.current - event.clientX;
    if (event.detail === 0 || Math.abs(dragged) < DRAG_TO_TURN) return;
    event.stopPropagation();
    onIndexChange(Math.min(children.length - 1, Math.max(0, index + Math.sign(dragged))));
  };

  return (
    <div
      ref={strip}
      tabIndex={0}
      style={styles.strip}
      onScrollEnd={({ currentTarget: { scrollLeft, clientWidth } }) =>
        clientWidth > 0 && onIndexChange(Math.round(scrollLeft / clientWidth))
      }
      onMouseDownCapture={event => (dragFrom.current = event.clientX)}
      onClickCapture={endDrag}
    >
      {children.map((page, position) => (
        <div
          key={page.key}
          inert={position !== index}
          aria-hidden={position !== index}
          style={styles.page}
        >
          {page}
        </div>
      ))}
    </div>
  );
}

const styles = {
  strip: {
    flex: 1,
    display: 'flex',
    minHeight: 0,
    overflow: 'auto hidden',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  page: {
    flex: '0 0 100%',
    display: 'flex',
    minWidth: 0,
    scrollSnapAlign: 'start',
    scrollSnapStop: 'always',
  },
} satisfies Record<string, CSSProperties>;
