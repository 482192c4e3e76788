import {
  BLACK,
  CHROME,
  crankcase,
  cylinder,
  FOOTPEG,
  fork,
  GOLD,
  handlebar,
  LAMP,
  mudguard,
  PLATE_HANGER,
  RADIATOR,
  shock,
  STEEL,
  swingarm,
  TAIL_LAMP,
  wheel,
} from './parts';
import { disc, gloss, group, line, panel, shape, tube } from './shapes';

const TALL_CHASSIS = [
  wheel(-256, { wire: true, knobbly: true, radius: 116, tyre: 30 }),
  wheel(258, { wire: true, knobbly: true, radius: 124, tyre: 25 }),
  shock([-122, -160], 18, 134, '#e8c33a'),
  swingarm(-256, -116),
  shape('M-90 -300L120 -350L100 -250L-70 -190z', '#0d0e12'),
  group('translate(0 -30)', cylinder(30, 14, false), crankcase('alloy'), RADIATOR, FOOTPEG),
  tube('M134 -366L-40 -290L-78 -220L-230 -326', STEEL, 12),
  panel('M-60 -104L70 -108L112 -168L126 -160L96 -88H-50z', 'chrome'),
].join('');

const HAND_GUARD = panel('M112 -446l40 2l10 16l-18 12l-30 -8z', 'trim');

export const ADVENTURE = [
  TALL_CHASSIS,
  PLATE_HANGER,
  tube('M-70 -110Q-130 -116 -170 -196', '#8a7d6e', 13),
  panel('M-150 -196L-176 -232L-312 -284L-326 -244L-186 -186z', 'chrome'),
  panel('M-292 -276L-312 -284L-332 -268L-326 -244L-304 -235z', 'dark'),
  fork([258, -124], [130, -396], GOLD),
  mudguard(258, 124, -50, 22, 16, 'dark'),
  panel('M-60 -300L-200 -334L-336 -356L-326 -326L-210 -282L-96 -258z', 'paint'),
  shape('M-150 -300L-290 -338L-284 -326L-160 -288z', 'trim'),
  shape('M-336 -354l-6 10l14 16l8 -6z', TAIL_LAMP),
  tube('M-226 -340l-30 -28h-92', STEEL, 8),
  panel(
    'M-36 -344Q-100 -318 -160 -338L-184 -358L-280 -366L-286 -348L-196 -326Q-110 -286 -44 -304z',
    'seat',
  ),
  shape('M196 -416L168 -512Q192 -514 204 -494L244 -396z', 'glass'),
  panel(
    'M-56 -318Q-24 -388 36 -400Q90 -404 126 -376L184 -420L232 -408L254 -352L326 -312L232 -316L176 -276L132 -216L70 -232L20 -288z',
    'paint',
  ),
  shape('M-52 -316Q0 -346 50 -330L96 -228L70 -232L20 -288z', '#000000', 0.38),
  panel('M104 -330L204 -348L168 -290L130 -250z', 'dark'),
  shape('M60 -350L196 -384L214 -362L84 -334z', 'trim'),
  gloss('M-14 -364Q36 -406 104 -382Q44 -388 -14 -364z'),
  panel('M214 -398L235 -400L253 -354L228 -358z', BLACK),
  shape('M224 -392L235 -393L249 -359L234 -362z', LAMP),
  disc(248, -374, 46, 'glow'),
  tube('M168 -284L150 -216L104 -176L44 -214L150 -216', CHROME, 7),
  handlebar([130, -396], [90, -434], 'sharp'),
  HAND_GUARD,
].join('');

function luggage(x: number, y: number, width: number, height: number): string {
  return group(
    `translate(${x} ${y})`,
    `<rect width="${width}" height="${height}" rx="12" fill="url(#case)" stroke="${BLACK}" stroke-width="5"/>`,
    line(`M2 26H${width - 2}`, BLACK, 4),
    line(`M28 20v16M${width - 28} 20v16`, BLACK, 9),
    line(`M22 ${height - 22}H${width - 22}`, '#ffffff', 2, 0.3),
  );
}

export const TOURING = ADVENTURE + luggage(-350, -322, 160, 128) + luggage(-368, -470, 128, 96);

export const OFFROAD = [
  TALL_CHASSIS,
  tube('M84 -240Q136 -220 96 -196Q0 -196 -90 -246L-180 -282', '#a08a6c', 12),
  tube('M-190 -286L-312 -326', CHROME, 32),
  tube('M-312 -326l-14 -5', BLACK, 24),
  fork([258, -124], [128, -404], GOLD),
  panel('M262 -140l14 -8l-40 -96l-18 8z', 'trim'),
  panel('M-180 -350L-366 -394L-356 -378L-230 -322z', 'paint'),
  panel('M-40 -330L-252 -358L-226 -300L-130 -268L-70 -240z', 'trim'),
  shape('M-110 -320L-214 -336L-202 -308L-132 -288z', 'paint'),
  panel('M20 -366L70 -392L116 -380L124 -330L20 -300z', 'dark'),
  panel('M62 -388Q-10 -360 -90 -360L-260 -378L-256 -358L-90 -330Q0 -330 66 -372z', 'seat'),
  panel('M-76 -330Q20 -338 92 -372L172 -350L140 -306L104 -250L60 -292L-56 -300z', 'paint'),
  shape('M10 -322L140 -350L128 -330L66 -312z', 'trim'),
  panel('M86 -304L128 -314L104 -272z', 'dark'),
  panel('M150 -276L176 -322Q270 -356 356 -308Q270 -326 200 -300z', 'paint'),
  gloss('M190 -322Q270 -348 336 -316Q264 -336 190 -316z'),
  panel('M152 -414L176 -412L208 -340L180 -332z', 'trim'),
  shape('M180 -384l8 -2l15 36l-11 3z', LAMP),
  disc(202, -366, 38, 'glow'),
  handlebar([128, -404], [92, -436], 'none'),
  HAND_GUARD,
].join('');
