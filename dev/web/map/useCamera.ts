import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type HTMLAttributes,
  type RefObject,
} from 'react';
import { CHINA } from '../../../domain/places/frame';
import type { MapViewProps } from '../../../src/types/places';
import { cameraFor, spotAt, toPoint, zoomed, type Camera, type Size } from './projection';

const DRAG_PIXELS = 4;
const KEYS: Record<string, [right: number, down: number, zoom: number]> = {
  ArrowLeft: [-60, 0, 1],
  ArrowRight: [60, 0, 1],
  ArrowUp: [0, -60, 1],
  ArrowDown: [0, 60, 1],
  '+': [0, 0, 2],
  '=': [0, 0, 2],
  '-': [0, 0, 0.5],
};

function fromMiddle(
  box: Element,
  { clientX, clientY }: { clientX: number; clientY: number },
): [number, number] {
  const { left, top, width, height } = box.getBoundingClientRect();
  return [clientX - left - width / 2, clientY - top - height / 2];
}

/** Follows `frame` until the mouse or the keyboard moves the map. */
export function useCamera(
  box: RefObject<HTMLDivElement | null>,
  { frame, onMove, onPick }: MapViewProps,
): { camera: Camera; size: Size; handlers: HTMLAttributes<HTMLDivElement> } {
  const [size, setSize] = useState<Size>({ width: 300, height: 200 });
  const [steered, setSteered] = useState<Camera>();
  const press = useRef({ x: 0, y: 0, dragged: false, from: undefined as Camera | undefined });
  const camera = (!frame && steered) || cameraFor(frame ?? CHINA, size);
  const steer = (to: Camera): void => {
    setSteered(to);
    onMove();
  };

  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    steer(
      zoomed(
        camera,
        2 ** (-event.deltaY / 300),
        ...fromMiddle(event.currentTarget as Element, event),
      ),
    );
  });
  useEffect(() => {
    const element = box.current;
    if (!element) return;
    const observer = new ResizeObserver(
      () =>
        element.clientHeight > 0 &&
        setSize({ width: element.clientWidth, height: element.clientHeight }),
    );
    observer.observe(element);
    // React's own wheel listener is passive, so the page would scroll as well.
    element.onwheel = event => onWheel(event);
    return () => observer.disconnect();
  }, [box]);

  return {
    camera,
    size,
    handlers: {
      onPointerDown: ({ clientX, clientY }) =>
        (press.current = { x: clientX, y: clientY, dragged: false, from: camera }),
      onPointerUp: () => (press.current.from = undefined),
      onPointerMove({ buttons, clientX, clientY }) {
        const { x, y, from, dragged } = press.current;
        if (!buttons || !from || (!dragged && Math.hypot(x - clientX, y - clientY) < DRAG_PIXELS))
          return;
        press.current.dragged = true;
        steer({ ...from, ...spotAt(from, x - clientX, y - clientY) });
      },
      onClick: event =>
        !press.current.dragged &&
        onPick?.(toPoint(spotAt(camera, ...fromMiddle(event.currentTarget, event)))),
      onKeyDown(event) {
        const move = KEYS[event.key];
        if (!move) return;
        event.preventDefault();
        steer(zoomed({ ...camera, ...spotAt(camera, move[0], move[1]) }, move[2]));
      },
    },
  };
}
