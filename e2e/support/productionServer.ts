import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { expect } from '@playwright/test';

import {
  buildDatabaseUrl,
  createDatabase,
  createDatabaseName,
  type DevServer,
  dropDatabase,
} from './devServer';
import { test as base } from './fixtures';
import { getServerPort } from './ports';

export const FIRST_ADMIN = { userName: 'morgan', name: 'Morgan Lee', password: 'first-run-secret' };

function spawnModule(args: string[], env: NodeJS.ProcessEnv) {
  // A detached process has no terminal, so a password prompt reads its standard input.
  const child = spawn('.venv/bin/python', ['-m', ...args], { cwd: 'server', env, detached: true });
  child.stdout.resume();
  return { child, errorOutput: text(child.stderr) };
}

async function runCommand(args: string[], env: NodeJS.ProcessEnv, input = ''): Promise<void> {
  const { child, errorOutput } = spawnModule(['orderlane', ...args], env);
  child.stdin.end(input);
  const [exitCode] = await once(child, 'exit');
  expect(exitCode, await errorOutput).toBe(0);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}

async function waitUntilServing(url: string): Promise<void> {
  await expect(async () => expect((await fetch(url)).ok).toBe(true)).toPass({ timeout: 60_000 });
}

/** Follows docs/deployment.md on an empty database, beside a separate Sage 100 stand-in. */
async function startProductionServer(port: number, signatureDirectory: string): Promise<DevServer> {
  const databaseName = createDatabaseName();
  const databaseUrl = buildDatabaseUrl(databaseName);
  createDatabase(databaseName);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString('hex'),
    SIGNATURE_DIRECTORY: signatureDirectory,
  };
  const { userName, name, password } = FIRST_ADMIN;
  await runCommand(['migrate'], env);
  const identity = ['--user-name', userName, '--name', name];
  await runCommand(['create-admin', ...identity], env, `${password}\n${password}\n`);
  const children = [
    ['orderlane', 'serve', '--host', '127.0.0.1', '--port', String(port)],
    ['orderlane', 'run-worker'],
    ['dev.sage100', '--port', String(port + 1)],
  ].map((args) => spawnModule(args, env).child);

  return {
    url: `http://localhost:${port}`,
    sageUrl: `http://127.0.0.1:${port + 1}`,
    databaseUrl,
    async stop() {
      await Promise.all(children.map(stopProcess));
      dropDatabase(databaseName);
    },
  };
}

export const test = base.extend({
  async server({ context }, use, testInfo) {
    const port = getServerPort(testInfo.parallelIndex);
    const server = await startProductionServer(port, testInfo.outputPath('signatures'));
    try {
      await waitUntilServing(`${server.url}/health`);
      await waitUntilServing(`${server.sageUrl}/control/ready`);
      // A phone needs no CORS, so production has none. The browser preview does.
      await context.route(`${server.url}/**`, async (route) => {
        const response = await route.fetch();
        const headers = { ...response.headers(), 'access-control-allow-origin': '*' };
        await route.fulfill({ response, headers });
      });
      await use(server);
      await context.unrouteAll({ behavior: 'ignoreErrors' });
    } finally {
      await server.stop();
    }
  },
});
