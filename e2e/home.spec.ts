import { ESPRESSO } from './support/checkoutSteps';
import { addItem, startOrder, tapMenuAction } from './support/editorSteps';
import { expect, test, VIEWPORTS } from './support/fixtures';

test.use({ viewport: VIEWPORTS.small });

test("Home's draft row scrolls the Drafts filter into view", async ({ app, page }) => {
  await app.signIn();
  await app.runFirstSync();
  await startOrder(app, 'Alder Grove Market');
  await addItem(app, ESPRESSO);
  await tapMenuAction(app, 'Save as draft');

  await app.getRow('1 draft to finish').click();

  await expect(page.getByRole('radio', { name: /^Drafts/ })).toBeInViewport({ ratio: 1 });
});
