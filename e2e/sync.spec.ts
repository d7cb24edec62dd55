import { ApiDriver, buildOrder } from './support/ApiDriver';
import { addItem, openReview, startOrder } from './support/editorSteps';
import { expect, test } from './support/fixtures';

test('acceptance 1: Sync All loads the customers, with the chime and the counts', async ({
  app,
  page,
}) => {
  const playedSources: string[] = [];
  await page.exposeFunction('recordPlayback', (source: string) => playedSources.push(source));
  await page.addInitScript(
    `HTMLMediaElement.prototype.play = async function () { await recordPlayback(this.src); }`,
  );
  await app.signIn();
  await expect(app.getText('Run Sync All to load your data.')).toBeVisible();

  await app.tapButton('Sync All');

  await expect(app.getText('Sync complete')).toBeVisible();
  await expect(app.getText(/^[\d,]+ records updated$/)).toBeVisible();
  await expect.poll(() => playedSources).toEqual([expect.stringContaining('chime')]);
  await app.tapButton('Done');
  await app.openTab('Customers');
  await expect(app.getRow('Bayview Café')).toBeVisible();
});

test('the badge counts a change on the server, and Sync All clears it', async ({ app, server }) => {
  await app.signIn();
  await app.runFirstSync();
  const otherDevice = await ApiDriver.signIn(server.url, 'admin');

  await otherDevice.pushOrders(buildOrder('01-ALDER'));

  await app.tapButton(/^Sync\b.*\d/);
  await app.getRow('Sync All').click();
  await expect(app.getText(/^\d+ records? updated$/)).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getButton('Sync')).toBeVisible();
});

test('an order sent while Sage 100 is down gets its number by itself', async ({ app, sage }) => {
  await app.signIn();
  await app.runFirstSync();
  await startOrder(app, 'Alder Grove Market');
  await addItem(app, 'Chai Concentrate, case of 6');
  await openReview(app);
  await sage.setFaults({ isDown: true });
  await app.tapButton('Save order');
  await expect(app.getText("Sage 100 isn't answering right now.")).toBeVisible();

  await sage.setFaults({});

  await expect(app.getText(/^Order \d+ was sent$/)).toBeVisible();
});
