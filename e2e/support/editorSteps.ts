import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Starts a transaction from Home, and ends in the empty editor. */
export async function startOrder(app: AppDriver, customerName: string): Promise<void> {
  await app.tapButton(app.t('common.newTransaction'));
  await chooseCustomer(app, customerName);
  await expect(app.getText(app.t('editor.empty.title'))).toBeVisible();
}

export async function chooseCustomer(app: AppDriver, customerName: string): Promise<void> {
  const picker = app.page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(customerName);
  await picker.getByRole('button', { name: customerName }).first().click();
}

export function getItemSearch(app: AppDriver): Locator {
  return app.page.getByRole('searchbox').filter({ visible: true }).last();
}

export function getQuantityField(app: AppDriver, description: string): Locator {
  return app.getField(app.t('common.quantity.label', { name: description }));
}

export async function tapSearchResult(app: AppDriver, description: string): Promise<void> {
  await getItemSearch(app).fill(description);
  const results = app.page
    .getByRole('button', { name: description })
    .filter({ hasText: description });
  await results.first().click();
}

/** Adds a line in the editor. `description` is the item's whole description. */
export async function addItem(app: AppDriver, description: string, qty = '1'): Promise<void> {
  await tapSearchResult(app, description);
  await expect(app.getButton(app.t('editor.line.edit', { name: description }))).toBeVisible();
  await getQuantityField(app, description).fill(qty);
  await getQuantityField(app, description).blur();
}

export async function openLine(app: AppDriver, description: string): Promise<void> {
  const row = app.getButton(app.t('editor.line.edit', { name: description }));
  await row.click({ position: { x: 24, y: 24 } });
}

export async function tapMenuAction(app: AppDriver, label: string): Promise<void> {
  await app.tapButton(app.t('common.more'));
  await app.page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function openReview(app: AppDriver): Promise<void> {
  await app.tapButton(app.t('editor.review'));
}
