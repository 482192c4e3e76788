import { useRef, type ReactNode, type SVGProps } from 'react';
import type { Point } from '../../../domain/places/geo';
import type { DrawnPin, MapViewProps } from '../../../src/types/places';
import { kmPerPixel, onScreen, toSpot, type Camera, type Size } from './projection';
import { Terrain } from './Terrain';
import { useCamera } from './useCamera';

const GROUND = '#0d121b';

function ScaleBar({ camera, size }: { camera: Camera; size: Size }): ReactNode {
  const most = 80 * kmPerPixel(camera);
  const decade = 10 ** Math.floor(Math.log10(most));
  const km = decade * ([5, 2].find(step => step * decade <= most) ?? 1);
  return (
    <g transform={`translate(${16 - size.width / 2},${size.height / 2 - 14})`}>
      <path d={`M0 -4V0H${km / kmPerPixel(camera)}V-4`} fill="none" stroke="#a4a7b0" />
      <text x={4} y={-6} fill="#a4a7b0" fontSize={11} fontWeight={500}>
        {km < 1 ? `${Math.round(km * 1000)} m` : `${km} km`}
      </text>
    </g>
  );
}

/** Anchors the label of a pin near an edge so that it extends towards the centre. */
function getLabelAnchor(offsetX: number, { width }: Size): SVGProps<SVGTextElement>['textAnchor'] {
  if (Math.abs(offsetX) < width / 4) return 'middle';
  return offsetX > 0 ? 'end' : 'start';
}

function Pin({
  pin,
  at,
  labelAnchor,
  palette,
  onSelect,
}: Pick<MapViewProps, 'palette' | 'onSelect'> & {
  pin: DrawnPin;
  at: string;
  labelAnchor: ReturnType<typeof getLabelAnchor>;
}): ReactNode {
  const control: SVGProps<SVGGElement> | undefined = onSelect && {
    role: 'button',
    tabIndex: 0,
    cursor: 'pointer',
    'aria-pressed': pin.selected,
    onClick(event) {
      event.stopPropagation();
      onSelect(pin.id);
    },
    onKeyDown: ({ key }) => key === 'Enter' && onSelect(pin.id),
  };
  return (
    <g transform={`translate(${at})`} textAnchor="middle">
      <g role="img" aria-label={pin.label} {...control}>
        <circle r={20} fill={pin.color} opacity={pin.selected ? 0.25 : 0} />
        <circle
          r={pin.selected ? 13 : 11}
          fill={pin.color}
          stroke={pin.selected ? palette.rim : GROUND}
          strokeWidth={2}
        />
        {pin.mark ? (
          <text y={4} fill={palette.mark}>
            {pin.mark}
          </text>
        ) : (
          <circle r={3.5} fill={palette.mark} />
        )}
      </g>
      {pin.selected && (
        <text
          y={-25}
          textAnchor={labelAnchor}
          fill={palette.rim}
          stroke={GROUND}
          strokeWidth={4}
          paintOrder="stroke"
          pointerEvents="none"
        >
          {pin.label}
        </text>
      )}
    </g>
  );
}

export function MapView(props: MapViewProps): ReactNode {
  const { label, pins, lines, me, palette, onSelect, onPick } = props;
  const box = useRef<HTMLDivElement>(null);
  const { camera, size, handlers } = useCamera(box, props);
  const at = (point: Point): string =>
    onScreen(camera, toSpot(point))
      .map(pixels => pixels.toFixed(1))
      .join();
  const path = lines
    .filter(line => line.length > 0)
    .map(line => `M${line.map(at).join(' ')}`)
    .join('');

  return (
    <div
      ref={box}
      role="application"
      aria-label={label}
      tabIndex={0}
      style={{
        position: 'absolute',
        inset: 0,
        background: GROUND,
        cursor: onPick ? 'crosshair' : 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
      {...handlers}
    >
      <svg
        width="100%"
        height="100%"
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}
        style={{ font: '800 12px Manrope, sans-serif' }}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Terrain camera={camera} size={size} />
        <path d={path} fill="none" stroke={palette.line} strokeWidth={12} opacity={0.16} />
        <path d={path} fill="none" stroke={palette.line} strokeWidth={3.5} />
        {me && (
          <g transform={`translate(${at(me)})`} fill={palette.line} pointerEvents="none">
            <circle r={18} opacity={0.2} />
            <circle r={6.5} stroke={palette.rim} strokeWidth={2.5} />
          </g>
        )}
        {[...pins]
          .sort((a, b) => Number(a.selected) - Number(b.selected))
          .map(pin => (
            <Pin
              key={pin.id}
              pin={pin}
              at={at(pin)}
              labelAnchor={getLabelAnchor(onScreen(camera, toSpot(pin))[0], size)}
              palette={palette}
              onSelect={onSelect}
            />
          ))}
        <ScaleBar camera={camera} size={size} />
      </svg>
    </div>
  );
}
