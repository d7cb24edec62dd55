import {
  addItem,
  getItemSearch,
  openLine,
  startOrder,
  tapMenuAction,
  tapSearchResult,
} from '../support/editorSteps';
import { expect, test } from '../support/fixtures';

const PASTED_ORDER = `Order for Friday
Item\tQty
TEA-CHAI-6\t4
036000291452\t2
MLK-OAT-12\t
SYR-HAZ\t6
SYR-VAN\ttwelve`;

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
});

test('editor', async ({ app, t, capture }) => {
  await startOrder(app, 'Bayview Café');
  await capture('editor-empty');

  await getItemSearch(app).fill('syrup');
  await capture('editor-search');

  await addItem(app, 'Espresso Roast, 5 lb', '10');
  await addItem(app, 'Oat Milk, case of 12', '6');
  await addItem(app, 'Paper Cup 12 oz, 1,000', '2');
  await addItem(app, 'Vanilla Syrup, 750 ml', '10');
  await capture('editor-lines');

  await tapSearchResult(app, 'Oat Milk, case of 12');
  await capture('editor-duplicate', ['phone']);
  await app.tapButton(t('common.cancel'));
  await getItemSearch(app).fill('');

  await openLine(app, 'Vanilla Syrup, 750 ml');
  await capture('editor-line');
  await app.getField(t('editor.line.unitPrice')).fill('7.25');
  await capture('editor-line-overridden', ['small']);
  await app.tapButton(t('common.done'));

  await app.getRow('Dana Reyes').click();
  await capture('editor-header');
  await app.tapButton(t('common.done'));

  await tapMenuAction(app, t('editor.quickEntry.title'));
  await capture('editor-quick-entry');
  await app.tapButton(t('common.done'));

  await app.tapButton(t('common.more'));
  await capture('editor-menu', ['phone']);
  await app.getRow(t('editor.paste.title')).click();
  await capture('editor-paste', ['phone']);
  await app.getField(t('editor.paste.label')).fill(PASTED_ORDER);
  await app.tapButton(t('editor.paste.preview'));
  await capture('editor-paste-preview');

  await app.page.reload();
  await expect(app.getText(t('editor.start.resume'))).toBeVisible();
  await capture('editor-resume', ['phone']);
});

test('editor lists and reorder', async ({ app, t, capture }) => {
  await startOrder(app, 'Bayview Café');
  await app.tapButton(t('editor.sources.lastPurchases.title'));
  await capture('editor-last-purchases');
  await app.tapButton(t('editor.due.addAll'));
  await capture('editor-due-added');
  for (const source of ['all', 'hotlists'] as const) {
    await app.page.getByRole('radio', { name: t(`editor.sources.${source}.title`) }).click();
    await capture(`editor-items-${source}`, ['phone', 'small']);
  }

  await app.page.reload();
  await app.tapButton(t('home.tiles.openInvoices'));
  await app.getRow('Bayview Café').click();
  await app.tapButton(t('documents.reorder'));
  await expect(app.getButton(t('editor.review'))).toBeVisible();
  await capture('editor-reorder');

  await app.page.reload();
  await app.tapButton(t('home.tiles.openOrders'));
  await app.page.getByRole('radio', { name: t('documents.filters.quotes') }).click();
  await app.getRow('Bayview Café').click();
  await app.tapButton(t('documents.convertQuote'));
  await expect(app.getButton(t('editor.review'))).toBeVisible();
  await capture('editor-quote-conversion');
});
