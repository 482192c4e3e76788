import { expect, type Locator, type Page, type Request, type Route } from '@playwright/test';
import { loadPage, signInAs, unmountApp } from '../../../dev/browser/browser';
import { currentPorts } from '../../../dev/stack/environment';
import { jpeg } from '../../support/makers';

const ports = currentPorts();
const isBackEnd = (url: URL) =>
  [ports.auth, ports.firestore, ports.functions].includes(Number(url.port));
const NETWORK_ERRORS = /net::ERR_|Could not reach Cloud Firestore/;
/** A page that unloads ends its Firestore channel, which a busy emulator sometimes refuses. */
const REFUSED_GOODBYE = /status of 400 .*\/channel\?.*TYPE=terminate/;

/** The callable, a Firestore transaction commit, and the Firestore write stream that `addDoc` uses. */
const WRITE_URL = /\/api$|documents:commit|Firestore\/Write\/channel/;

function isRequestTo(endpoint: string, request: Request) {
  const body = request.postData() ?? '';
  return [`"name":"${endpoint}"`, `/${endpoint}/`, encodeURIComponent(`/${endpoint}/`)].some(
    marker => body.includes(marker),
  );
}

/** One rider's phone. It finds things as a screen reader does, by role and name. */
export class Phone {
  private readonly errors: string[] = [];
  private readonly declared: RegExp[] = [REFUSED_GOODBYE];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.errors.push(String(error.stack)));
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        this.errors.push(`${message.text()} ${message.location().url}`),
    );
  }

  /** Declares console errors that this journey is meant to cause. */
  expectErrors(...patterns: RegExp[]) {
    this.declared.push(...patterns);
  }

  /** The browser logs each refusal by the server as a failed request. */
  expectRefusals() {
    this.expectErrors(/status of 4\d\d/);
  }

  undeclaredErrors() {
    return this.errors.filter(error => !this.declared.some(pattern => pattern.test(error)));
  }

  open(path: string) {
    return loadPage(this.page, path);
  }

  async restart() {
    await unmountApp(this.page);
    await this.page.reload();
  }

  async signIn(rider: { uid: string }, path?: string) {
    await signInAs(this.page, rider.uid);
    if (path) await this.open(path);
  }

  /** A string must be the whole name. */
  find(
    role: Parameters<Page['getByRole']>[0],
    name?: string | RegExp,
    within: Page | Locator = this.page,
  ) {
    return within.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.find('button', name);
  }

  getSheetButton(name: string) {
    return this.find('button', name, this.find('dialog'));
  }

  tap(name: string | RegExp) {
    return this.button(name).first().click();
  }

  /** Presses something in the open sheet, and waits for the sheet to close. */
  async choose(name: string | RegExp, role: 'button' | 'radio' = 'button') {
    await this.find(role, name, this.find('dialog')).first().click();
    await expect(this.find('dialog')).toHaveCount(0);
  }

  field(label: string | RegExp) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  sees(text: string | RegExp) {
    return expect(this.text(text).first()).toBeVisible();
  }

  seesNo(text: string | RegExp) {
    return expect(this.text(text)).toHaveCount(0);
  }

  async pickFiles(button: string | RegExp, buffers: Buffer[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (
      await chooser
    ).setFiles(
      buffers.map((buffer, index) => ({
        name: `file-${index}`,
        mimeType: 'application/octet-stream',
        buffer,
      })),
    );
  }

  async addPhotos(count: number) {
    await this.pickFiles(
      /^Add (1 photo|photos)/,
      await Promise.all(Array.from({ length: count }, (_, index) => jpeg({ width: 320 + index }))),
    );
  }

  /** Adds photos, and waits until they are uploaded. */
  async uploadPhotos(count: number) {
    await this.addPhotos(count);
    await expect(this.button(`Remove photo ${count}`).first()).toBeVisible();
    await expect(this.page.getByLabel(/^Uploading photo/)).toHaveCount(0);
  }

  /** Airplane mode. The app itself still starts, as an installed one does. */
  async goOffline() {
    this.expectErrors(NETWORK_ERRORS);
    await this.page.context().route(isBackEnd, route => route.abort('internetdisconnected'));
    await this.page.evaluate(() => window.hairpinDev.setAirplaneMode(true));
  }

  async goOnline() {
    await this.page.context().unroute(isBackEnd);
    await this.page.evaluate(() => window.hairpinDev.setAirplaneMode(false));
  }

  /**
   * Runs `trigger`, and returns the route of the first write to `endpoint`, which is the name of a
   * callable or of a collection. The request stays pending until the caller handles the route.
   */
  async interceptRequest(endpoint: string, trigger: () => Promise<unknown>) {
    this.expectErrors(NETWORK_ERRORS);
    let interceptedRoute: Route | undefined;
    await this.page.route(WRITE_URL, route => {
      if (interceptedRoute || !isRequestTo(endpoint, route.request())) return route.fallback();
      interceptedRoute = route;
    });
    await trigger();
    await expect.poll(() => interceptedRoute !== undefined, `request to ${endpoint}`).toBe(true);
    return interceptedRoute;
  }

  /** Runs `trigger`, lets its write to `endpoint` commit, and resets the connection before the response. */
  async dropResponse(endpoint: string, trigger: () => Promise<unknown>) {
    const route = await this.interceptRequest(endpoint, trigger);
    await expect(await route.fetch()).toBeOK();
    await route.abort('connectionreset');
  }
}
