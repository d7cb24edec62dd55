import { ESPRESSO } from './support/checkoutSteps';
import { addItem, getQuantityField, startOrder, tapMenuAction } from './support/editorSteps';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
  await startOrder(app, 'Alder Grove Market');
  await addItem(app, ESPRESSO);
});

test('with reduced motion, a sheet opens and runs its action', async ({ app }) => {
  await tapMenuAction(app, 'Quick entry');

  await expect(app.page.getByRole('heading', { name: 'Quick entry' })).toBeVisible();
});

test('with reduced motion, a toast appears and runs its action', async ({ app }) => {
  await getQuantityField(app, ESPRESSO).fill('0');
  await getQuantityField(app, ESPRESSO).blur();

  await app.tapButton('Undo');

  await expect(app.getText('1 line · estimate')).toBeVisible();
});
