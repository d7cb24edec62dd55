import { scanBarcode } from '../support/camera';
import { CHAI, ESPRESSO, SYRUP, waitForErpNumber } from '../support/checkoutSteps';
import {
  addItem,
  chooseCustomer,
  getItemSearch,
  getQuantityField,
  openLine,
  openReview,
  startOrder,
  tapMenuAction,
  tapSearchResult,
} from '../support/editorSteps';
import { expect, test, VIEWPORTS } from '../support/fixtures';
import { injectSqliteFault } from '../support/sqliteFaults';

const OAT_MILK = 'Oat Milk, case of 12';
const PASTED_ORDER = `Order for Friday
Item\tQty
TEA-CHAI-6\t4
036000291452\t2
MLK-OAT-12\t
SYR-HAZ\t6
SYR-VAN\ttwelve`;

test.describe('a rep', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await app.runFirstSync();
  });

  test('lines and details', async ({ app, t, capture }) => {
    await startOrder(app, 'Bayview Café');
    await capture('editor-empty');
    await getItemSearch(app).fill('syrup');
    await capture('editor-search');
    await getItemSearch(app).fill('nothing like this');
    await capture('editor-search-no-matches');

    await addItem(app, ESPRESSO, '10');
    await addItem(app, OAT_MILK, '6');
    await addItem(app, 'Paper Cup 12 oz, 1,000', '2');
    await addItem(app, SYRUP, '10');
    await capture('editor-lines');

    await tapSearchResult(app, OAT_MILK);
    await capture('editor-duplicate');
    await app.tapButton(t('common.cancel'));
    await getItemSearch(app).fill('');

    await openLine(app, SYRUP);
    await capture('editor-line');
    await app.getField(t('editor.line.unitPrice')).fill('7.25');
    await app.getField(t('editor.line.quantity')).fill('1o');
    await capture('editor-line-overridden');
    await app.getField(t('editor.line.quantity')).fill('10');
    await app.tapButton(t('common.done'));

    await app.getRow('Dana Reyes').click();
    await capture('editor-header');
    await app.getField(t('editor.header.discountPct')).fill('150');
    await app.getField(t('common.totals.freight')).fill('12,5');
    await capture('editor-header-charges');
    await app.getField(t('editor.header.discountPct')).fill('5');
    await app.tapButton(t('common.done'));

    await tapMenuAction(app, t('editor.quickEntry.title'));
    await capture('editor-quick-entry');
    await app.tapButton(t('common.done'));

    await app.tapButton(t('common.more'));
    await capture('editor-menu');
    await app.getRow(t('editor.menu.discard')).click();
    await capture('editor-discard');
    await app.tapButton(t('common.discard.cancel'));

    await getQuantityField(app, OAT_MILK).fill('0');
    await getQuantityField(app, OAT_MILK).blur();
    await capture('editor-line-removed');

    await app.page.reload();
    await expect(app.getText(t('editor.start.resume'))).toBeVisible();
    await capture('editor-resume');
  });

  test('paste and scan', async ({ app, page, t, capture }) => {
    await startOrder(app, 'Bayview Café');
    await tapMenuAction(app, t('editor.quickEntry.title'));
    await capture('editor-quick-entry-empty');
    await app.tapButton(t('editor.items.title'));

    await tapMenuAction(app, t('editor.paste.title'));
    await capture('editor-paste');
    await app.getField(t('editor.paste.label')).fill(PASTED_ORDER);
    await app.tapButton(t('editor.paste.preview'));
    await capture('editor-paste-preview');
    await app.getRow(t('editor.paste.statuses.noQuantity')).click();
    await capture('editor-paste-choice');
    await app.getRow('1 × MLK-OAT-12').click();
    await app.tapButton(t('editor.paste.add', { count: 3 }));

    // The scanner belongs to the layout that opened it, so each layout opens its own.
    for (const sizes of [['phone', 'small'], ['tablet']] as const) {
      await page.setViewportSize(VIEWPORTS[sizes[0]]);
      const searchLabel = t(sizes[0] === 'phone' ? 'editor.items.add' : 'editor.items.search');
      await expect(app.getField(searchLabel)).toBeVisible();
      await app.tapButton(t('items.scanner.title'));
      await scanBarcode(page, '614141000036');
      await capture('editor-scanner', [...sizes]);
      await app.tapButton(t('common.done'));
    }
  });

  test('item lists', async ({ app, page, t, capture }) => {
    const openSource = (source: 'all' | 'hotlists') =>
      page.getByRole('radio', { name: t(`editor.sources.${source}.title`) }).click();

    // A phone shows the lists on their own screen, and a tablet beside the lines.
    for (const sizes of [['phone', 'small'], ['tablet']] as const) {
      await page.setViewportSize(VIEWPORTS[sizes[0]]);
      await startOrder(app, 'Bayview Café');
      if (sizes[0] === 'phone') await app.tapButton(t('editor.sources.lastPurchases.title'));
      await capture('editor-last-purchases', [...sizes]);
      await app.tapButton(t('editor.due.addAll'));
      await capture('editor-due-added', [...sizes]);
      for (const source of ['all', 'hotlists'] as const) {
        await openSource(source);
        await capture(`editor-items-${source}`, [...sizes]);
      }
      await page.reload();
    }
  });

  test('reorder and quote conversion', async ({ app, t, capture }) => {
    await app.tapButton(t('home.tiles.openOrders'));
    await app.page.getByRole('radio', { name: t('documents.filters.quotes') }).click();
    await app.getRow('Bayview Café').click();
    await app.tapButton(t('documents.convertQuote'));
    await expect(app.getButton(t('editor.review'))).toBeVisible();
    await capture('editor-quote-conversion');
    await app.getRow('Dana Reyes').click();
    await capture('editor-quote-conversion-header');

    await app.page.reload();
    await app.tapButton(t('home.tiles.openInvoices'));
    await app.getRow('Bayview Café').click();
    await app.tapButton(t('documents.reorder'));
    await expect(app.getButton(t('editor.review'))).toBeVisible();
    await capture('editor-reorder');
  });

  test('purchase control', async ({ app, t, capture }) => {
    await startOrder(app, 'Alder Grove Market');
    await addItem(app, ESPRESSO);
    await addItem(app, CHAI);
    await app.getRow('Dana Reyes').click();
    await app.tapButton(`${t('editor.header.customer')}, Alder Grove Market`);
    await capture('editor-customer-picker');
    await chooseCustomer(app, 'Mercado Peña');
    await app.tapButton(t('common.done'));
    await capture('editor-customer-changed');
    await getItemSearch(app).fill('chai');
    await capture('editor-search-blocked');
    await getItemSearch(app).fill('');
    await openReview(app);
    await capture('editor-line-blocked');
  });

  test('loading and failed reads', async ({ app, page, t, capture, captureLoading }) => {
    await startOrder(app, 'Alder Grove Market');
    await injectSqliteFault(page, 'items', 'fail');
    await getItemSearch(app).fill('syrup');
    await capture('editor-search-error');

    await page.reload();
    await startOrder(app, 'Alder Grove Market');
    await injectSqliteFault(page, 'items', 'stall');
    await app.tapButton(t('editor.sources.all.title'));
    await captureLoading('editor-items-loading');
  });

  test('storage failure', async ({ app, page, t, capture }) => {
    await startOrder(app, 'Alder Grove Market');
    await app.setOffline(true);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('The storage is full.', 'QuotaExceededError');
      };
    });
    await addItem(app, CHAI, '2');
    await expect(app.getText(t('editor.autosaveFailed'))).toBeVisible();
    await capture('editor-autosave-failed');
  });
});

test('a portal buyer', async ({ app, t, capture }) => {
  await app.signIn('portal');
  await app.runFirstSync();
  await app.tapButton(t('home.portal.reorder'));
  await app.tapButton(t('editor.due.addAll'));
  await app.tapButton(t('common.back'));
  await capture('portal-editor');

  await openLine(app, SYRUP);
  await capture('portal-line');
  await app.tapButton(t('common.done'));
  await app.getRow('Portland').click();
  await capture('portal-header');
  await app.tapButton(t('common.done'));

  await openReview(app);
  await expect(app.getText(t('checkout.totals.confirmed'))).toBeVisible();
  await capture('portal-review');
  await app.tapButton(t('checkout.save.order'));
  await waitForErpNumber(app);
  await capture('portal-transaction');
});
