import { lineOfGpx } from '../routeContent';

const gpx = (tag, link = '') =>
  `<?xml version="1.0"?><gpx>${link}<wpt lat="1" lon="1"/><!-- a note --><${tag} lat="40" lon="116"><ele>5</ele></${tag}><${tag} lon='116' lat='40.1'/></gpx>`;

test.each([
  gpx('trkpt'),
  gpx('rtept'),
  `\ufeff${gpx('trkpt', '<link href="x"><text>App</text></link>')}`,
])('reads the line of a GPX file: %#', text => {
  expect(lineOfGpx(text).lengthKm).toBe(11.1);
});

test.each(['', 'not xml', '<gpx><trk></gpx>', gpx('trkpt').replace('40.1', '95')])(
  'refuses a file with no usable line: %#',
  text => {
    expect(() => lineOfGpx(text)).toThrow('gpxUnreadable');
  },
);
