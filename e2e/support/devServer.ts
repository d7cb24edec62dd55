import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface DevServer {
  url: string;
  sageUrl: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseName(): string {
  return `orderlane_e2e_${randomUUID().replaceAll('-', '')}`;
}

export function createDatabase(databaseName: string): void {
  execFileSync('createdb', ['--maintenance-db', buildDatabaseUrl('postgres'), databaseName]);
}

export function dropDatabase(databaseName: string): void {
  execFileSync('dropdb', [
    '--force',
    '--maintenance-db',
    buildDatabaseUrl('postgres'),
    databaseName,
  ]);
}

/** Starts the dev entry on a new database, and resolves after its first mirror refresh. */
export async function startDevServer(
  port: number,
  environment: Record<string, string> = {},
): Promise<DevServer> {
  const databaseName = createDatabaseName();
  const databaseUrl = buildDatabaseUrl(databaseName);
  const child = spawn('.venv/bin/python', ['-m', 'dev'], {
    cwd: 'server',
    env: { ...process.env, ...environment, PORT: String(port), DATABASE_URL: databaseUrl },
  });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stop() {
    child.kill();
    await exit;
    dropDatabase(databaseName);
  }

  for await (const line of createInterface(child.stdout)) {
    if (line === 'Orderlane is ready.') {
      return {
        url: `http://localhost:${port}`,
        sageUrl: `http://localhost:${port + 1}`,
        databaseUrl,
        stop,
      };
    }
  }
  throw new Error(`The dev server exited before it was ready:\n${errorOutput}`);
}
