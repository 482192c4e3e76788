import { followLink } from '../../../dev/browser/browser';
import { DEMO_PASSWORD } from '../../../dev/logins';
import { backEnd, expect } from '../support/journey';
import type { Phone } from '../support/Phone';
import type { WriteAction, WriteScenario } from './writeAction';

export async function signInAfterExpiry(phone: Phone, user: { email: string }) {
  await expect(phone.find('tab', 'Password')).toBeVisible();
  await phone.sees('Your session has ended');
  await phone.find('tab', 'Password').click();
  await phone.fill({ 'E-mail': user.email, Password: DEMO_PASSWORD });
  await phone.tap('Sign in');
  await phone.seesNo('Sign in to Hairpin');
}

/** Performs a `WriteScenario` on a phone, one step at a time. */
export class WriteDriver {
  private constructor(
    private readonly phone: Phone,
    readonly scenario: WriteScenario,
  ) {}

  /** Creates the action's data, signs in, opens its screen and completes its form. */
  static async start(phone: Phone, action: WriteAction) {
    const scenario = await action.createScenario(phone);
    // Otherwise the app writes the device language, concurrently with the write under test.
    await backEnd.server.db.doc(`preferences/${scenario.user.uid}`).update({ language: 'en' });
    await phone.signIn(scenario.user);
    await followLink(phone.page, scenario.path);
    await expect(phone.button('Edit profile')).toBeHidden();
    await scenario.openForm?.();
    await scenario.selectOptions?.();
    await phone.fill(scenario.fieldValues ?? {});
    return new WriteDriver(phone, scenario);
  }

  async showSubmitButton() {
    await this.scenario.openConfirmation?.();
    await expect(this.scenario.submitButton).toBeEnabled();
    return this.scenario.submitButton;
  }

  async submit() {
    const submitButton = await this.showSubmitButton();
    await submitButton.click();
    if (this.scenario.openConfirmation) await expect(this.phone.find('dialog')).toHaveCount(0);
  }

  async expectConnectionError() {
    await this.phone.sees('Check your connection and try again');
    await this.expectNoSpinner();
  }

  async expectWriteCount(expectedCount: number) {
    await expect.poll(this.scenario.countWrites).toBe(expectedCount);
  }

  async expectSingleSuccess() {
    await this.scenario.expectSuccess();
    await this.expectNoSpinner();
    await this.expectWriteCount(1);
  }

  async expectSyncedState() {
    await (this.scenario.expectSyncedState ?? this.scenario.expectSuccess)();
    await this.expectNoSpinner();
    await this.expectWriteCount(1);
  }

  /** Asserts that the form still has its values, and that submitting it again writes once. */
  async expectSuccessfulRetry() {
    for (const [label, value] of Object.entries(this.scenario.fieldValues ?? {}))
      await expect(this.phone.field(label)).toHaveValue(value);
    await this.submit();
    await this.expectSingleSuccess();
  }

  private async expectNoSpinner() {
    await expect(this.phone.page.locator('button[aria-busy=true]:visible')).toHaveCount(0);
  }
}
