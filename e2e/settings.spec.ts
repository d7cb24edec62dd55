import type { Page } from '@playwright/test';

import type { ManagedUser } from '../src/lib/api/generated';
import { en } from '../src/locales/en';
import { es } from '../src/locales/es';
import { signOut } from './support/administration';
import { ApiDriver } from './support/ApiDriver';
import { expect, test } from './support/fixtures';

function listTexts(node: object): string[] {
  return Object.values(node).flatMap((value) =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

const spanishTexts = new Set(listTexts(es));
const englishOnlyTexts = new Set(listTexts(en).filter((text) => !spanishTexts.has(text)));

/** Returns each text, accessibility label and placeholder on the page that is English. */
async function findEnglishLabels(page: Page): Promise<string[]> {
  const labels = await page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.textContent ?? '',
        element.getAttribute('aria-label') ?? '',
        element.getAttribute('placeholder') ?? '',
      ]),
    );
  return labels.filter((label) => englishOnlyTexts.has(label));
}

test('acceptance 11: with Spanish selected, all labels are in Spanish', async ({ app, page }) => {
  await app.signIn();
  await app.runFirstSync();
  await app.tapButton('Open settings');
  expect(await findEnglishLabels(page)).toContain('Language');

  await app.getRow('Language').click();
  await app.getRow('Español').click();
  await expect(app.getRow('Idioma')).toBeVisible();
  expect(await findEnglishLabels(page)).toEqual([]);

  await page.reload();
  for (const tab of ['Artículos', 'Transacciones', 'Inicio', 'Clientes']) await app.openTab(tab);
  await app.getRow('Bayview Café').click();
  await app.tapButton('Nueva transacción');
  await app.getRow('Últimas compras').click();
  await app.getButton(/^Aumentar Espresso/).click();
  await app.tapButton('Revisar');
  await expect(app.getButton('Guardar pedido')).toBeVisible();
  // The screens below the current one stay in the page, so this covers each of them.
  expect(await findEnglishLabels(page)).toEqual([]);
});

test('a changed password replaces the old one at the next sign-in', async ({ app, server }) => {
  await app.signIn();
  await app.tapButton('Open settings');
  await app.getRow('Change password').click();
  await app.getField('Current password').fill('dana-demo-1');
  await app.getField('New password').fill('a-longer-secret');
  await app.getField('Repeat the new password').fill('a-longer-secret');
  await app.tapButton('Change password');
  await expect(app.getText('Password changed')).toBeVisible();

  await signOut(app);
  await app.submitSignIn(server.url, 'dana', 'dana-demo-1');
  await expect(app.getText('Wrong credentials')).toBeVisible();
  await app.submitSignIn(server.url, 'dana', 'a-longer-secret');
  await expect(app.getText('Run Sync All to load your data.')).toBeVisible();
});

test('after a password reset, the next sync asks for the new password', async ({ app, server }) => {
  await app.signIn();
  const admin = await ApiDriver.signIn(server.url, 'admin');
  const users = await admin.sendRequest<ManagedUser[]>('GET', '/admin/users');
  const repId = users.find((user) => user.userName === 'dana')?.id;
  await admin.sendRequest('PUT', `/admin/users/${repId}/password`, { password: 'reset-by-admin' });

  await app.tapButton('Sync All');
  await app.getField('Password').fill('reset-by-admin');
  await app.tapButton('Sign in');

  await expect(app.getText('Keep working offline')).toBeHidden();
  await app.page.reload();
  await app.runFirstSync();
});
