import { groove, mirrored, moulded, sheen, slab, stitches } from './moulding';
import { disc, gloss, group, line, panel, repeat, ring, shape, tube } from './shapes';

export const TOP_CASE = [
  moulded(
    'M170 -380L300 -430V-70L170 -4z',
    'alloy',
    groove('M170 -286L300 -340', 8),
    groove('M204 -240L270 -268V-110L204 -78z'),
  ),
  moulded('M-290 -380L-140 -434H296L176 -376z', 'case'),
  tube('M-90 -406l8 -40H84l8 40', '#22252d', 16),
  moulded(
    slab(-300, -386, 484, 386, 24),
    'case',
    shape('M-300 -296H190V-280H-300z', 'rubber'),
    groove(slab(-236, -214, 356, 150, 18), 4),
    repeat(3, rib => groove(`M-206 ${-176 + rib * 36}H90`, 5)),
    shape('M-300 -262H190V-248H-300z', 'frame'),
    gloss('M-150 -390h90L-210 0h-90z'),
    sheen(0, -340, 220, 40),
  ),
  group(
    'translate(-58 0)',
    mirrored(
      moulded('M176 -388H222Q244 -388 244 -364V-318H214Q206 -352 176 -358z', 'dark'),
      moulded('M166 2H222Q244 2 244 -22V-78H212Q204 -36 166 -30z', 'dark'),
      disc(224, -366, 5, 'chrome'),
      disc(222, -22, 5, 'chrome'),
      moulded(slab(104, -326, 52, 96, 9), 'dark'),
      panel(slab(114, -308, 32, 64, 6), 'chrome'),
      disc(130, -264, 8, 'dark'),
    ),
  ),
].join('');

export const DRY_BAG = [
  line('M-90 -330C-80 -470 80 -470 90 -330', '#14161b', 22),
  moulded(slab(-52, -450, 104, 34, 14), 'seat'),
  moulded(
    'M-290 -320Q0 -366 290 -320Q356 -170 300 -20Q0 14 -300 -20Q-356 -170 -290 -320z',
    'paint',
    shape('M-360 -96Q0 -60 360 -96V20H-360z', 'seat'),
    stitches('M-340 -84Q0 -50 340 -84'),
    mirrored(
      shape('M262 -340Q316 -170 268 0H370V-340z', 'seat'),
      groove('M250 -290q-30 14 -56 10M262 -220q-34 0 -62 18M130 -300q-30 10 -60 6', 2),
    ),
    sheen(0, -262, 320, 56),
    line('M-56 -150L-18 -214L6 -178L24 -200L56 -150z', 'trim', 8),
  ),
  moulded(
    'M-296 -346Q0 -390 296 -346L300 -312Q0 -346 -300 -312z',
    'seat',
    groove('M-296 -332Q0 -370 296 -332'),
  ),
  mirrored(
    line('M150 -360Q186 -180 156 -18', '#14161b', 30),
    stitches('M141 -360Q177 -180 147 -14M159 -360Q195 -180 165 -14'),
    moulded(slab(144, -232, 50, 76, 10), 'alloy', groove('M144 -196h50', 4)),
    panel(slab(157, -222, 24, 14, 4), 'rubber'),
  ),
].join('');

export const INTERCOM = [
  tube('M150 -90C330 -90 350 -220 290 -350', '#22252d', 14),
  group(
    'rotate(-26 276 -386)',
    moulded(slab(238, -446, 76, 116, 37), 'seat', sheen(268, -410, 30, 40, 0, 0.4)),
  ),
  moulded('M-270 -270L-236 -440L-208 -436L-196 -280z', 'dark'),
  moulded(slab(-220, -70, 340, 70, 18), 'rubber'),
  moulded(
    'M-320 -260Q-300 -320 -220 -322L110 -290Q200 -260 236 -170Q210 -70 130 -44H-240Q-310 -60 -326 -130z',
    'dark',
    shape('M-340 -110L100 -96L250 -190V-30H-340z', 'paint'),
    line('M-280 -282L100 -258', 'chrome', 5),
    sheen(-60, -280, 260, 50, 4),
  ),
  group(
    'translate(-170 -186)',
    disc(0, 0, 88, 'rubber'),
    ring(80, 'alloy', 14, '5 5'),
    ring(64, 'chrome', 6),
    disc(0, 0, 58, 'dark'),
    ring(38, 'frame', 5),
    shape('M-10 -17L19 0L-10 17z', '#e6edf7'),
    sheen(-16, -30, 50, 30),
  ),
  panel(slab(-44, -214, 76, 60, 16), 'alloy'),
  panel(slab(46, -214, 76, 60, 16), 'alloy'),
  line('M-20 -184h28M70 -184h28M84 -198v28', '#e6edf7', 5),
  sheen(164, -196, 34, 34, 0, 1),
  disc(164, -196, 7, '#8fd0ff'),
].join('');

export const U_LOCK = group(
  'translate(-44 0)',
  tube('M-126 -110V-200M126 -110V-200', '#c2c8d4', 44),
  tube('M-126 -190V-350C-126 -520 126 -520 126 -350V-190', '#23262e', 58),
  moulded(
    slab(-216, -134, 432, 134, 40),
    'paint',
    mirrored(
      shape('M160 -140h60V4h-60z', 'dark'),
      repeat(3, rib => groove(`M${172 + rib * 12} -130V0`)),
    ),
    sheen(0, -106, 200, 26),
  ),
  group(
    'translate(0 -64)',
    disc(0, 0, 40, 'dark'),
    disc(0, 0, 28, 'chrome'),
    line('M0 -13V13', '#0a0b0f', 8),
  ),
  group(
    'translate(300 0) rotate(-14)',
    panel('M-11 -130H11V-10L0 0L-11 -10z', 'chrome'),
    repeat(4, pit => disc(pit % 2 ? 3 : -3, -84 + pit * 18, 3.5, '#3a3f4b')),
    moulded(slab(-40, -206, 80, 88, 26), 'dark'),
    disc(0, -180, 10, 'frame'),
  ),
);
