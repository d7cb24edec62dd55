import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import {
  buildDatabaseUrl,
  createDatabase,
  createDatabaseName,
  dropDatabase,
} from '../../support/devServer';
import { SageControl } from '../../support/SageControl';
import { PYTHON_PATH, ServerProcess } from './ServerProcess';
import { waitUntil } from './waitUntil';

export interface DeploymentOptions {
  /** The stand-in's port. The API processes take the following ones. */
  firstPort: number;
  apiCount?: 1 | 2;
  workerCount?: number;
  pushTimeoutSeconds?: number;
}

function runProgram(program: string, programArguments: string[]) {
  return promisify(execFile)(program, programArguments, { maxBuffer: Infinity });
}

function waitForResponse(url: string): Promise<void> {
  return waitUntil(`${url} answers`, () => fetch(url).then(Boolean, () => false));
}

/** The production commands as separate processes, with a new database and the Sage stand-in. */
export class Deployment {
  readonly directory = mkdtempSync(join(tmpdir(), 'orderlane-'));
  readonly sageUrl: string;
  readonly sage: SageControl;
  readonly apiUrl: string;
  readonly apiUrls: string[];
  readonly apis: ServerProcess[];
  readonly workers: ServerProcess[];
  private readonly sageProcess: ServerProcess;
  private readonly databaseName = createDatabaseName();
  private readonly databaseUrl = buildDatabaseUrl(this.databaseName);
  private readonly environment: NodeJS.ProcessEnv;

  private constructor(options: DeploymentOptions) {
    const { firstPort, apiCount = 1, workerCount = 1, pushTimeoutSeconds = 20 } = options;
    this.environment = {
      ...process.env,
      DATABASE_URL: this.databaseUrl,
      HOST: '127.0.0.1',
      SECRET_KEY: randomUUID(),
      SIGNATURE_DIRECTORY: join(this.directory, 'signatures'),
      PASSWORD_HASH_ROUNDS: '4',
      PUSH_TIMEOUT_SECONDS: String(pushTimeoutSeconds),
    };
    const createProcess = (...moduleArguments: string[]) =>
      new ServerProcess(['-m', ...moduleArguments], this.environment);
    const apiPorts = Array.from({ length: apiCount }, (_, index) => `${firstPort + 1 + index}`);
    this.sageUrl = `http://127.0.0.1:${firstPort}`;
    this.sage = new SageControl(this.sageUrl);
    this.sageProcess = createProcess('dev.sage100', '--port', `${firstPort}`);
    this.apiUrl = `http://127.0.0.1:${firstPort + 1}`;
    this.apiUrls = apiPorts.map((port) => `http://127.0.0.1:${port}`);
    this.apis = apiPorts.map((port) => createProcess('orderlane', 'serve', '--port', port));
    this.workers = Array.from({ length: workerCount }, () =>
      createProcess('orderlane', 'run-worker'),
    );
  }

  /** Starts a deployment for `callback`, and removes it however that ends. */
  static async run<Result>(
    options: DeploymentOptions,
    callback: (deployment: Deployment) => Promise<Result>,
  ): Promise<Result> {
    const deployment = new Deployment(options);
    createDatabase(deployment.databaseName);
    try {
      deployment.sageProcess.start();
      await deployment.runCommand(['migrate']);
      await deployment.startServers();
      await waitForResponse(`${deployment.sageUrl}/control/ready`);
      return await callback(deployment);
    } finally {
      await deployment.killServers();
      await deployment.sageProcess.kill();
      dropDatabase(deployment.databaseName);
      rmSync(deployment.directory, { recursive: true });
    }
  }

  async startServers(): Promise<void> {
    for (const server of [...this.apis, ...this.workers]) server.start();
    await this.waitForApis();
  }

  async killServers(): Promise<void> {
    await Promise.all([...this.apis, ...this.workers].map((server) => server.kill()));
  }

  async waitForApis(): Promise<void> {
    for (const url of this.apiUrls) await waitForResponse(`${url}/health`);
  }

  /** Runs `orderlane` to its end. Without a terminal, its prompts read `input`. */
  async runCommand(commandArguments: string[], input = ''): Promise<void> {
    const options = { cwd: 'server', env: this.environment, detached: true };
    const run = promisify(execFile)(PYTHON_PATH, ['-m', 'orderlane', ...commandArguments], options);
    run.child.stdin?.end(input);
    await run;
  }

  /** Returns the rows of `statement`, a SELECT or a write with RETURNING. */
  async queryRows<Row>(statement: string): Promise<Row[]> {
    const query = `WITH result AS (${statement}) SELECT coalesce(json_agg(result), '[]') FROM result`;
    return JSON.parse((await runProgram('psql', ['-XAtc', query, this.databaseUrl])).stdout);
  }

  async dumpDatabase(): Promise<string> {
    const dumpPath = join(this.directory, `${randomUUID()}.dump`);
    await runProgram('pg_dump', ['--format', 'custom', '--file', dumpPath, this.databaseUrl]);
    return dumpPath;
  }

  async restoreDatabase(dumpPath: string): Promise<void> {
    dropDatabase(this.databaseName);
    createDatabase(this.databaseName);
    await runProgram('pg_restore', ['--dbname', this.databaseUrl, dumpPath]);
  }

  /** Returns each Python traceback that an API or a worker has logged. */
  listTracebacks(): string[] {
    return [...this.apis, ...this.workers].flatMap(
      ({ errorOutput }) => errorOutput.match(/^Traceback.*\n(?:[ \t].*\n)+.*/gm) ?? [],
    );
  }
}
