import AxeBuilder from '@axe-core/playwright';
import { contextOptions } from '../../dev/browser/browser';
import { makeVisit, VISITS } from '../../dev/browser/visits';
import { en } from '../../src/locales/en';
import { zh } from '../../src/locales/zh';
import { expect, test } from './support/journey';

/** Text and controls that stick out of the window, other than in something made to move sideways. */
function stickingOut() {
  const movesSideways = element =>
    !!element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      element.role === 'application' ||
      movesSideways(element.parentElement));
  return [...document.querySelectorAll('#root [dir], #root [role=button], #root input')]
    .filter(
      element =>
        element.checkVisibility() &&
        element.getBoundingClientRect().right > innerWidth + 1 &&
        !movesSideways(element.parentElement),
    )
    .map(element => element.textContent || element.ariaLabel);
}

for (const [language, width, words] of [
  ['zh', 402, zh],
  ['en', 320, en],
] as const) {
  test.describe(`@screens in ${language} at ${width}`, () => {
    test.use(contextOptions(language, width));

    for (const [name, visit] of VISITS) {
      test(name, async ({ phone, page }) => {
        if (visit.as) await phone.signIn({ uid: visit.as });
        await makeVisit(page, visit, language);

        const shown = await page.locator('#root').innerText();
        const failures = [
          words.common.crashed,
          words.common.loadFailed,
          words.errors.notFound,
          words.errors.notAllowed,
          ...(name === 'NotFound' ? [] : [words.home.deadLink]),
        ];
        expect(failures.filter(text => shown.includes(text))).toEqual([]);
        expect(shown).not.toMatch(
          new RegExp(
            `\\b(${Object.keys(words).join('|')})\\.[a-z]|\\{\\{|undefined|NaN|\\b[a-z]+_[a-z]+\\b`,
          ),
        );
        expect(await page.evaluate(stickingOut)).toEqual([]);

        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        expect(
          serious.map(
            ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`,
          ),
        ).toEqual([]);
      });
    }
  });
}
