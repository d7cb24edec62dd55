import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import logins from '../../dev/logins.json';

type Role = 'rep' | 'portal' | 'admin';
type Name = string | RegExp;

/** Finds and uses controls as a user does: by their visible or spoken names. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    readonly serverUrl: string,
  ) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** A list row's name is all of its text, so this matches a part of it. */
  getRow(text: Name): Locator {
    return this.page.getByRole('button', { name: text }).first();
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tapButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).last().click();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  async submitSignIn(serverAddress: string, userName: string, password: string): Promise<void> {
    await this.getField(this.t('signIn.serverAddress')).fill(serverAddress);
    await this.getField(this.t('signIn.userName')).fill(userName);
    await this.getField(this.t('signIn.password')).fill(password);
    await this.tapButton(this.t('signIn.submit'));
  }

  async signIn(role: Role = 'rep'): Promise<void> {
    const login = logins.find((candidate) => candidate.role === role);
    if (!login) throw new Error(`dev/logins.json has no login with the role ${role}.`);
    await this.page.goto('/');
    await this.submitSignIn(this.serverUrl, login.userName, login.password);
    await expect(this.page.getByRole('tab', { name: this.t('common.tabs.Home') })).toBeVisible();
  }

  /** Runs the first Sync All from Home's empty state, and closes the sheet. */
  async runFirstSync(): Promise<void> {
    await this.tapButton(this.t('sync.all.title'));
    await expect(this.getText(this.t('sync.finished'))).toBeVisible();
    await this.tapButton(this.t('common.done'));
  }
}
