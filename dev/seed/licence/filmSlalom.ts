// Draws the committed lesson video again: `npx tsx dev/seed/licence/filmSlalom.ts`. It needs ffmpeg.
import { execFileSync } from 'node:child_process';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { drawSlalom, SLALOM_FILM } from './slalom';

const RATE = 15;
const FRAMES = 12 * RATE;
const CAPTIONS = [
  '眼看下一个桩 · Look at the next cone',
  '油门保持稳定 · Hold the throttle steady',
  '不碰桩，脚不落地 · Touch no cone, feet up',
];

function frame(index: number): Promise<Buffer> {
  const share = index / FRAMES;
  const words = `<g font-family="Noto Sans CJK SC, sans-serif" text-anchor="middle">
    <text x="320" y="54" font-size="24" font-weight="700" fill="#F6F7FB">${CAPTIONS[Math.floor(share * CAPTIONS.length)]}</text>
    <text x="320" y="305" font-size="18" fill="#F2BD98">示例动画 · Sample animation</text></g>`;
  return sharp(Buffer.from(drawSlalom(share, words)))
    .resize(640)
    .png({ compressionLevel: 1 })
    .toBuffer();
}

void Promise.all(range(FRAMES).map(frame)).then(frames => {
  const options = `-y -v error -f image2pipe -r ${RATE} -i - -c:v libx264 -crf 28 -pix_fmt yuv420p -movflags +faststart`;
  execFileSync('ffmpeg', [...options.split(' '), SLALOM_FILM], { input: Buffer.concat(frames) });
});
