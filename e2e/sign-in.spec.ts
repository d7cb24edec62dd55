import { execFileSync } from 'node:child_process';

import { buildDatabaseUrl } from './support/devServer';
import { expect, test } from './support/fixtures';

function setDatabaseAvailable(databaseUrl: string, isAvailable: boolean): void {
  const name = new URL(databaseUrl).pathname.slice(1);
  execFileSync('psql', [
    buildDatabaseUrl('postgres'),
    `--command=ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`,
    `--command=SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
  ]);
}

test('sign-in names a wrong address, wrong credentials and a database outage', async ({
  app,
  server,
}) => {
  await app.page.goto('/');

  await app.submitSignIn(server.sageUrl, 'dana', 'dana-demo-1');
  await expect(app.getText('Server unreachable')).toBeVisible();

  await app.submitSignIn(server.url, 'dana', 'not the password');
  await expect(app.getText('Wrong credentials')).toBeVisible();

  setDatabaseAvailable(server.databaseUrl, false);
  await app.submitSignIn(server.url, 'dana', 'dana-demo-1');
  await expect(app.getText("The server's database is down.")).toBeVisible();

  setDatabaseAvailable(server.databaseUrl, true);
  await app.submitSignIn(` ${new URL(server.url).host}/ `, ' Dana', 'dana-demo-1');
  await expect(app.getText('Run Sync All to load your data.')).toBeVisible();
});
