import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { chunk } from 'es-toolkit';
import { LANGUAGES, type Language } from '../../domain/core/language';
import { launchOptions } from '../browser/browser';
import { photograph, writeSheet } from '../browser/photograph';
import { VISITS } from '../browser/visits';
import { startDemoStack } from '../stack/demoStack';
import { movePorts } from '../stack/environment';
import { checkPrerequisites } from '../stack/prerequisites';
import { main } from '../stack/processes';

const README_SHEETS: Record<string, [Language, ...names: string[]]> = {
  choose: ['zh', 'Home', 'Model', 'Compare', 'Calculator'],
  trade: ['en', 'Market', 'Trade', 'Shop', 'Quotes'],
  ride: ['en', 'Ride', 'Circles', 'GroupRide', 'Licence'],
};

main(async () => {
  const flag = { type: 'boolean' } as const;
  const text = { type: 'string' } as const;
  const {
    only = '',
    photos,
    running,
    whole,
    readme,
  } = parseArgs({
    options: { only: text, photos: text, running: flag, whole: flag, readme: flag },
  }).values;
  const browser = await chromium.launch(launchOptions());
  if (!running) {
    movePorts(12_000);
    await checkPrerequisites();
    await startDemoStack({ photos });
  }

  if (readme) {
    for (const [sheet, [language, ...names]] of Object.entries(README_SHEETS)) {
      const pictures = await photograph(
        browser,
        VISITS.filter(([name]) => names.includes(name)),
        { language, width: 402, scale: 1.5 },
      );
      await writeSheet(
        `docs/screenshots/${sheet}.webp`,
        names.flatMap(name => pictures.get(name) ?? []),
      );
    }
    return;
  }

  const visits = VISITS.filter(([name]) => new RegExp(only).test(name));
  const shoots = LANGUAGES.flatMap(language => [402, 320].map(width => ({ language, width })));
  await Promise.all(
    shoots.map(async ({ language, width }) => {
      const pictures = await photograph(browser, visits, { language, width, whole });
      for (const [index, some] of chunk([...pictures], width === 320 ? 5 : 4).entries()) {
        const file = `.cache/screenshots/${language}-${width}-${index + 1}.png`;
        await writeSheet(
          file,
          some.map(([, picture]) => picture),
        );
        console.log(`${file}: ${some.map(([name]) => name).join(', ')}`);
      }
    }),
  );
});
