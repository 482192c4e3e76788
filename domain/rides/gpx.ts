import type { TracePoint } from './measure';

function trackPoint({ lat, lng, t }: TracePoint): string {
  return `<trkpt lat="${lat.toFixed(5)}" lon="${lng.toFixed(5)}"><time>${new Date(t).toISOString()}</time></trkpt>`;
}

/** GPX 1.1 of the fixes that counted, so that another app finds the same distance. */
export function toGpx(lines: readonly (readonly TracePoint[])[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Hairpin" xmlns="http://www.topografix.com/GPX/1/1"><trk>',
    ...lines.map(line => `<trkseg>\n${line.map(trackPoint).join('\n')}\n</trkseg>`),
    '</trk></gpx>\n',
  ].join('\n');
}
