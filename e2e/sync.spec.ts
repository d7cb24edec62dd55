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
