import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import type { Language } from '../../domain/core/language';
import { previewOrigin } from '../addresses';
import { currentPorts } from '../stack/environment';
import { chromiumPath } from '../stack/prerequisites';

export function launchOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}

export function contextOptions(language: Language = 'en', width = 402): BrowserContextOptions {
  return {
    baseURL: previewOrigin(currentPorts()),
    locale: language === 'zh' ? 'zh-CN' : 'en-GB',
    timezoneId: 'Asia/Shanghai',
    viewport: { width, height: width < 360 ? 640 : 850 },
  };
}

/**
 * Call this before a page unloads. The Firestore emulator keeps the listeners of a closed
 * connection and re-runs their queries on every commit, so leaked listeners slow every write.
 */
export async function unmountApp(page: Page): Promise<void> {
  await page.evaluate(async () => {
    if ('hairpinDev' in window) await window.hairpinDev.unmountApp();
  });
}

export async function loadPage(page: Page, url: string): Promise<void> {
  await unmountApp(page);
  await page.goto(url);
}

/** Opens `path` as a deep link in the running app, without reloading the page. */
export async function followLink(page: Page, path: string): Promise<void> {
  await page.evaluate(async link => {
    history.pushState(null, '', link);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, path);
}

export async function closePage(page: Page): Promise<void> {
  await unmountApp(page);
  await page.close();
}

/** Signs in with the demo password, as the dev panel's buttons do, and leaves the page on Me. */
export async function signInAs(page: Page, uid: string): Promise<void> {
  await loadPage(page, '/me');
  await page.getByRole('navigation').waitFor();
  await page.evaluate(login => window.hairpinDev.signIn(login), uid);
}

/** Waits until a screen has drawn and shows no skeleton. */
export async function drawn(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const shown = Array.from(document.querySelectorAll('#root [role]')).filter(
      element => element.checkVisibility() && !element.closest('[inert]'),
    );
    return shown.length > 0 && !shown.some(element => element.role === 'progressbar');
  });
}

/** Also waits for late sections, fonts and pictures. */
export async function settled(page: Page): Promise<void> {
  let words: string | undefined;
  for (let before; words === undefined || words !== before;) {
    before = words;
    await page.waitForTimeout(before === undefined ? 0 : 500);
    await drawn(page);
    // Digits are left out, since a running clock never settles.
    words = (await page.locator('#root').innerText()).replace(/\d/g, '');
  }
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...Array.from(document.images, image => Object.assign(image, { loading: 'eager' }).decode()),
    ]),
  );
}

/** Gives the page a built-in authenticator for passkeys, which approves whatever it is asked. */
export async function addAuthenticator(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
