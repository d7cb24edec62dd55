import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

export const PYTHON_PATH = '.venv/bin/python';

/** One Python process of the server, which a test can end with SIGKILL and start again. */
export class ServerProcess {
  /** The standard error of every start. */
  errorOutput = '';
  private child: ChildProcess | null = null;

  constructor(
    private readonly pythonArguments: string[],
    private readonly environment: NodeJS.ProcessEnv,
  ) {}

  start(): void {
    this.child = spawn(PYTHON_PATH, this.pythonArguments, {
      cwd: 'server',
      env: this.environment,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    this.child.stderr?.on('data', (chunk) => (this.errorOutput += chunk));
  }

  async kill(): Promise<void> {
    // `kill` returns false for a process that has already exited.
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
    this.child = null;
  }

  async restart(): Promise<void> {
    await this.kill();
    this.start();
  }
}
