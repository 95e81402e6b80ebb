import { expect, type Page } from '@playwright/test';

import { auditId, SIGN_IN } from '../support/organisation';

/** Sign-in and the three tabs. */
export class Tabs {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  tab = (name: string) => this.page.getByRole('tab', { name, exact: true });
  audit = (id = auditId()) => this.page.getByTestId(`audit-${id}`);
  queued = (id = auditId()) => this.page.getByTestId(`queue-${id}`);
  pending = () => this.page.getByTestId('pending-count');

  async submitSignIn({ orgCode, email, password } = SIGN_IN) {
    await this.page.getByLabel('Organisation code').fill(orgCode);
    await this.page.getByLabel('E-mail').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.button('Sign in').click();
  }

  /** Resolves once the lists are downloaded and the web build can open offline. */
  async signIn(url: string, credentials = SIGN_IN) {
    await this.page.goto(url);
    await this.submitSignIn(credentials);
    await expect(this.page.getByTestId('offline-readiness')).toContainText('Ready offline');
    await this.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  }

  async openAudit(id = auditId()) {
    await this.audit(id).click();
  }

  async back() {
    await this.button('Back').click();
  }

  async newReport(template: string, subject: string) {
    await this.button('New report').click();
    await this.page.getByRole('radio', { name: template }).click();
    await this.page.getByRole('radio', { name: subject }).click();
  }

  async syncNow() {
    await this.tab('Sync').click();
    await this.button('Sync now').click();
  }
}
