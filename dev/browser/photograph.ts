import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { groupBy } from 'es-toolkit';
import sharp from 'sharp';
import type { Language } from '../../domain/core/language';
import { closePage, contextOptions, settled, signInAs } from './browser';
import { makeVisit } from './visits';
import type { Visit } from './visits/visit';

const GAP = 24;
const TALLEST = 3400;

export interface Shoot {
  language: Language;
  width: number;
  /** Stretches the window until the screen no longer scrolls. */
  whole?: boolean;
  scale?: number;
}

async function stretch(page: Page): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  const hidden = await page.evaluate(() =>
    Math.max(
      ...Array.from(document.querySelectorAll('#root div'), box =>
        getComputedStyle(box).overflowY === 'auto' ? box.scrollHeight - box.clientHeight : 0,
      ),
    ),
  );
  await page.setViewportSize({ width, height: Math.min(TALLEST, height + hidden) });
  await settled(page);
}

/** A picture of each visit, by name. */
export async function photograph(
  browser: Browser,
  visits: [string, Visit][],
  { language, width, whole, scale }: Shoot,
): Promise<Map<string, Buffer>> {
  const pictures = new Map<string, Buffer>();
  for (const [uid, theirs] of Object.entries(groupBy(visits, ([, visit]) => visit.as ?? ''))) {
    const context = await browser.newContext({
      ...contextOptions(language, width),
      deviceScaleFactor: scale,
    });
    for (const [index, [name, visit]] of theirs.entries()) {
      const page = await context.newPage();
      page.on('pageerror', error => console.error(`${name}: ${error.message}`));
      page.on(
        'console',
        message => message.type() === 'error' && console.error(`${name}: ${message.text()}`),
      );
      if (uid && index === 0) await signInAs(page, uid);
      await makeVisit(page, visit, language);
      if (whole) await stretch(page);
      pictures.set(name, await page.screenshot());
      await closePage(page);
    }
    await context.close();
  }
  return pictures;
}

/** Lays pictures side by side in one file. */
export async function writeSheet(file: string, pictures: Buffer[]): Promise<void> {
  const sizes = await Promise.all(pictures.map(picture => sharp(picture).metadata()));
  const pitch = Math.max(...sizes.map(size => size.width)) + GAP;
  const height = Math.max(...sizes.map(size => size.height)) + 2 * GAP;
  await mkdir(path.dirname(file), { recursive: true });
  await sharp({
    create: { width: pitch * pictures.length + GAP, height, channels: 3, background: '#262a35' },
  })
    .composite(pictures.map((input, index) => ({ input, left: GAP + index * pitch, top: GAP })))
    .toFile(file);
}
