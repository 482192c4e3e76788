import { seededRandom } from '../random';

const RATE = 16_000;
const IDLE_RPM = 1350;

/** Where in the two turns of a four-stroke cycle each cylinder fires. The twin has a 270° crank. */
const FIRINGS: Record<number, number[]> = {
  1: [0],
  2: [0, 0.375],
  3: [0, 1 / 3, 2 / 3],
  4: [0, 0.25, 0.5, 0.75],
};

const hump = (second: number, at: number, width: number): number =>
  Math.exp(-(((second - at) / (second < at ? width : 1.8 * width)) ** 2));

const RUNS = {
  idle: { seconds: 6, throttle: (second: number) => 0.25 * hump(second, 3.5, 0.2) },
  revs: {
    seconds: 9,
    throttle: (second: number) =>
      0.45 * hump(second, 1.2, 0.2) + 0.6 * hump(second, 2.6, 0.22) + hump(second, 5.8, 0.9),
  },
};

function wav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Mono
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

/** A WAV of an imagined engine: a noisy pulse per firing, echoing in a pipe and then muffled. */
export function engineSound(cylinders: number, run: keyof typeof RUNS): Buffer {
  const { seconds, throttle } = RUNS[run];
  const random = seededRandom(cylinders);
  const pipe = new Float32Array(80 - 9 * cylinders);
  let [cycle, muffled, level] = [0, 0, 0];

  return wav(
    Int16Array.from({ length: seconds * RATE }, (_, index) => {
      const second = index / RATE;
      const open = throttle(second);
      cycle +=
        (IDLE_RPM + 25 * Math.sin(second * 9) + open * (5000 + 1200 * cylinders)) / 120 / RATE;
      const pulse = (FIRINGS[cylinders] ?? []).reduce(
        (sum, at) => sum + Math.exp(-((cycle + 1 - at) % 1) * 26),
        0,
      );
      level += (pulse - level) * 0.005;
      const echoed =
        pulse * (0.6 + 0.8 * random.share()) - level - 0.6 * (pipe[index % pipe.length] ?? 0);
      pipe[index % pipe.length] = echoed;
      muffled += (echoed - muffled) * (0.12 + 0.3 * open);
      const fade = Math.min(1, second * 8, (seconds - second) * 2);
      return 26_000 * fade * Math.tanh(muffled * (1 + 1.5 * open));
    }),
  );
}
