import type { Page } from '@playwright/test';
import { SECOND } from '../../domain/core/time';
import type { Point } from '../../domain/places/geo';
import { fixesAlong, type Pace } from '../seed/rides/tracks';
import type { Receiver } from '../web/location';

export async function setLocation(page: Page, change: Partial<Receiver>): Promise<void> {
  await page.waitForFunction(() => 'hairpinDev' in window);
  await page.evaluate(given => window.hairpinDev.setReceiver(given), change);
}

/** Rides a line in an instant: the page's clock jumps to its end, and its fixes arrive as one batch. */
export async function rideAlong(
  page: Page,
  line: readonly Point[],
  pace: Omit<Pace, 'startAt'> = {},
): Promise<void> {
  const startAt = (await page.evaluate(() => Date.now())) + SECOND;
  const fixes = fixesAlong(line, { ...pace, startAt });
  await page.clock.setSystemTime(startAt + fixes.length * SECOND);
  await page.evaluate(batch => window.hairpinDev.receiveFixes(batch), fixes);
}
