import { groove, mirrored, moulded, sheen, slab, stitches, zip } from './moulding';
import { disc, gloss, group, line, panel, repeat, shape } from './shapes';

const perforation = (x: number, y: number, columns: number, rows: number): string =>
  repeat(columns * rows, hole =>
    disc(
      x + (hole % columns) * 11 + (Math.floor(hole / columns) % 2) * 5,
      y + Math.floor(hole / columns) * 10,
      1.9,
      '#00000088',
    ),
  );

export const JACKET = [
  moulded('M-66 -524Q0 -540 66 -524L70 -460H-70z', 'rubber'),
  mirrored(
    moulded(
      'M140 -470Q216 -462 238 -390L290 -240Q300 -150 282 -36L218 -32Q216 -140 204 -214L146 -330z',
      'seat',
      shape('M150 -352L250 -384L262 -346L166 -310z', 'frame'),
      shape('M168 -302L264 -338L268 -326L174 -290z', 'trim'),
      repeat(4, fold => groove(`M196 ${-246 + fold * 14}q20 -4 40 -14`)),
      shape('M200 -70L300 -76V-20H200z', 'rubber'),
      line('M200 -76L300 -82', 'frame', 7),
      sheen(250, -200, 40, 150, -8, 0.4),
    ),
    moulded('M258 -276L282 -268Q306 -210 294 -150L262 -164Q244 -220 258 -276z', 'alloy'),
    zip('M252 -40L252 -124'),
    moulded(
      'M0 -452L64 -494L156 -466Q150 -380 172 -318Q146 -190 146 -120L156 -24Q80 2 0 0z',
      'paint',
      shape('M180 -340Q110 -270 92 -170L0 -130V10H190z', 'seat'),
      shape('M0 -356L170 -412V-380L0 -322z', 'trim'),
      shape('M0 -312L170 -370V-360L0 -302z', 'dark'),
      perforation(24, -284, 6, 9),
      stitches('M172 -320Q118 -262 100 -164L0 -122M62 -482L146 -456'),
      repeat(3, fold => groove(`M30 ${-108 + fold * 14}q50 -4 110 -22`, 2)),
      shape('M0 -46Q80 -44 160 -68V10H0z', 'rubber'),
      stitches('M0 -38Q80 -36 160 -60'),
      sheen(80, -390, 80, 110, 0, 0.55),
    ),
    zip('M126 -196L112 -116'),
    disc(118, -34, 6, 'chrome'),
    disc(138, -39, 6, 'chrome'),
    moulded(
      'M138 -474Q214 -474 238 -398Q196 -384 160 -404Q140 -436 138 -474z',
      'paint',
      sheen(190, -446, 50, 26, 40),
    ),
    panel('M172 -454Q204 -448 216 -414L184 -418z', 'chrome'),
    moulded(
      'M0 -486Q46 -494 66 -526L78 -488Q50 -452 0 -446z',
      'dark',
      stitches('M4 -456Q46 -462 70 -492'),
    ),
  ),
  zip('M0 -484V-2'),
  panel(slab(-6, -440, 12, 32, 4), 'chrome'),
].join('');

const finger = (x: number, top: number, lean: number): string =>
  group(
    `rotate(${lean} ${x + 22} -310)`,
    moulded(
      slab(x, top, 45, -280 - top, 22),
      'seat',
      shape(`M${x} ${top + 40}h46V-382h-46z`, 'paint'),
      stitches(`M${x} ${top + 34}h46`),
      repeat(4, rib => groove(`M${x} ${-374 + rib * 9}h46`, 2)),
      sheen(x + 20, top + 70, 18, 80, 0, 0.5),
    ),
    panel(slab(x + 10, top + 48, 25, 32, 10), 'alloy'),
  );

export const GLOVES = mirrored(
  group(
    'translate(176 -8) rotate(4)',
    group(
      'rotate(-32 -60 -190)',
      moulded(
        slab(-98, -352, 54, 190, 26),
        'seat',
        shape('M-100 -308h60v62h-60z', 'paint'),
        sheen(-72, -280, 20, 70, 0, 0.5),
      ),
      panel(slab(-85, -298, 28, 40, 11), 'alloy'),
    ),
    finger(-88, -484, -5),
    finger(-44, -508, -1),
    finger(0, -494, 3),
    finger(42, -458, 9),
    moulded(
      'M-90 -336Q0 -356 92 -326Q100 -230 68 -150H-68Q-102 -230 -90 -336z',
      'paint',
      shape('M-100 -230L100 -270V-250L-100 -208z', 'trim'),
      shape('M-100 -200L100 -242V-140H-100z', 'seat'),
      perforation(-30, -206, 8, 3),
      stitches('M-100 -192L100 -234'),
    ),
    moulded(
      'M-88 -322Q-68 -356 -44 -334Q-22 -362 0 -336Q24 -358 44 -330Q72 -346 90 -312L82 -278Q0 -262 -82 -284z',
      'dark',
      repeat(4, knuckle => sheen(-64 + knuckle * 43, -316, 22, 26)),
    ),
    moulded(
      'M-68 -160H68L102 -12Q0 14 -102 -4z',
      'seat',
      shape('M-110 -40Q0 -22 110 -46V20H-110z', 'frame'),
      stitches('M-100 -48Q0 -30 100 -54'),
    ),
    moulded(
      'M-44 -118H46L58 -66Q0 -52 -56 -64z',
      'paint',
      line('M-26 -98L0 -80L26 -98', 'trim', 8),
      sheen(0, -108, 50, 16),
    ),
    moulded(slab(-76, -172, 152, 36, 10), 'dark', stitches(slab(-68, -165, 136, 22, 6))),
    panel(slab(34, -176, 14, 44, 5), 'chrome'),
  ),
);

const SOLE =
  moulded(
    'M-146 -44L-40 -40Q80 -30 226 -44Q232 -10 196 -2H10L-40 -16L-46 0H-142z',
    'rubber',
    repeat(14, lug => line(`M${-130 + lug * 25} 0v-11`, '#000000', 6)),
  ) + stitches('M-140 -34L-40 -31Q80 -22 220 -34');

const pairOf = (boot: string): string =>
  group('translate(76 -14) scale(.95)', boot) + group('translate(-126 0)', boot);

export const TALL_BOOTS = pairOf(
  [
    moulded(
      'M-152 -452Q-60 -470 44 -506Q40 -340 30 -230Q70 -150 186 -116Q232 -96 224 -42Q80 -28 -144 -42Q-160 -110 -124 -200Q-160 -330 -152 -452z',
      'seat',
      shape('M-170 -400L-30 -430L-50 -270L-140 -230z', 'paint'),
      shape('M-170 -350L-30 -400V-378L-170 -326z', 'trim'),
      shape('M-30 -110L60 -140L170 -40H-20z', 'paint'),
      repeat(5, rib => groove(`M${-10 + rib * 10} ${-214 + rib * 15}l50 -20`, 4)),
      stitches('M-150 -436Q-60 -454 40 -488'),
      sheen(150, -104, 80, 26, 20),
      sheen(-70, -360, 50, 130, 0, 0.5),
    ),
    moulded(
      'M-22 -472L50 -500Q54 -380 36 -276L-20 -296Q-40 -390 -22 -472z',
      'alloy',
      repeat(3, vent => groove(`M-6 ${-420 + vent * 26}l34 -12`, 6)),
      gloss('M28 -486l12 -4Q44 -390 30 -300z'),
    ),
    moulded('M-146 -44Q-160 -110 -134 -164Q-70 -140 -44 -42z', 'alloy', sheen(-116, -110, 30, 40)),
    line('M-108 -130L-70 -190L-84 -280', '#0c0d11', 24),
    disc(-70, -190, 30, 'dark'),
    disc(-70, -190, 18, 'paint'),
    disc(-70, -190, 7, 'chrome'),
    SOLE,
    panel('M132 -72L212 -76L216 -52L144 -46z', 'chrome'),
  ].join(''),
);

export const SHORT_BOOTS = group(
  'scale(1.14)',
  pairOf(
    [
      moulded(
        'M-142 -330Q-60 -326 22 -366L34 -230Q76 -156 186 -130Q234 -108 224 -42Q80 -28 -144 -42Q-160 -110 -134 -200z',
        'leather',
        shape('M-160 -350L30 -390V-336Q-60 -296 -160 -298z', 'seat'),
        shape('M96 -170L156 -146Q128 -100 134 -30H76Q70 -110 96 -170z', 'seat'),
        groove('M-150 -160Q-70 -150 -50 -40M-24 -316L-14 -210Q20 -150 70 -124'),
        stitches(
          'M-150 -150Q-78 -140 -60 -40M-33 -312L-23 -206Q12 -144 68 -114M166 -140Q138 -100 144 -36',
        ),
        sheen(184, -104, 50, 30, 20),
        sheen(-70, -240, 60, 90, 0, 0.4),
      ),
      disc(-78, -212, 32, '#00000033'),
      stitches('M-104 -212a26 26 0 1 0 52 0a26 26 0 1 0 -52 0'),
      ...[
        [-2, -312],
        [0, -282],
        [3, -252],
        [9, -222],
        [26, -196],
        [48, -174],
      ].map(([x = 0, y = 0]) => disc(x, y, 7, 'chrome') + line(`M${x} ${y}l27 -15`, '#15171c', 6)),
      SOLE,
    ].join(''),
  ),
);

export const BACK_PROTECTOR = [
  mirrored(
    line('M80 -490Q210 -540 196 -400Q186 -310 130 -280', '#14161b', 30),
    stitches('M80 -490Q210 -540 196 -400Q186 -310 130 -280'),
    moulded(
      'M60 -176L290 -156Q318 -116 290 -78L60 -60z',
      'seat',
      line('M60 -118H300', 'frame', 16),
      stitches('M60 -164L284 -146Q304 -116 284 -88L60 -72'),
      panel(slab(226, -142, 56, 50, 10), 'rubber'),
    ),
  ),
  moulded(
    'M-60 -516Q0 -496 60 -516Q160 -500 164 -410Q150 -280 116 -180Q130 -60 50 -4H-50Q-130 -60 -116 -180Q-150 -280 -164 -410Q-160 -500 -60 -516z',
    'seat',
    perforation(-160, -500, 30, 22),
  ),
  repeat(6, plate => {
    const [y, half] = [-104 - plate * 74, 72 + plate * 13];
    return (
      moulded(
        `M${-half} ${y}Q0 ${y - 14} ${half} ${y}L${half - 14} ${y + 58}L0 ${y + 88}L${14 - half} ${y + 58}z`,
        'paint',
        shape(`M-20 ${y - 10}h40v100h-40z`, 'dark'),
        mirrored(groove(`M40 ${y + 34}L${half - 26} ${y + 24}`, 8)),
        sheen(-20, y + 16, half, 22),
      ) + disc(0, y + 40, 6, 'chrome')
    );
  }),
].join('');

export const KNEE_GUARDS = mirrored(
  group(
    'translate(146 0)',
    ...[-440, -210, -96].map(y =>
      moulded(slab(-116, y, 232, 40, 12), 'rubber', line(`M-116 ${y + 20}h232`, 'frame', 5)),
    ),
    moulded(
      'M-70 -496Q0 -530 70 -496Q112 -380 88 -270Q90 -110 52 -12Q0 8 -52 -12Q-90 -110 -88 -270Q-112 -380 -70 -496z',
      'seat',
    ),
    moulded(
      'M-70 -270H70Q70 -130 38 -34Q0 -18 -38 -34Q-70 -130 -70 -270z',
      'paint',
      mirrored(repeat(4, vent => groove(`M14 ${-190 + vent * 34}l${30 - vent * 5} -14`, 7))),
      sheen(-16, -170, 30, 110),
    ),
    moulded('M-76 -310H76L66 -256Q0 -222 -66 -256z', 'alloy'),
    moulded('M-58 -482Q0 -508 58 -482L72 -430H-72z', 'alloy'),
    moulded(
      'M0 -462Q84 -456 82 -372Q72 -292 0 -280Q-72 -292 -82 -372Q-84 -456 0 -462z',
      'paint',
      line('M-34 -376L0 -348L34 -376', 'trim', 11),
      sheen(-14, -416, 64, 44, 0, 1),
    ),
    mirrored(disc(80, -306, 15, 'dark'), disc(80, -306, 8, 'chrome')),
  ),
);
