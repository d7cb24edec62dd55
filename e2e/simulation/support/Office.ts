import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/lib/api/client';
import {
  type AdminSubmission,
  createUser,
  getErpConnection,
  listSubmissions,
  type NewUser,
  requestErpRefresh,
  resolveSubmission,
  type SubmissionResolution,
  updateErpConnection,
} from '@/lib/api/generated';

import type { Deployment } from './Deployment';
import { Device, httpAdapter, type Login, requestSession } from './Device';
import { REP_ACCESS } from './users';
import { waitUntil } from './waitUntil';

/** The administrator of a deployment, who acts only through the command line and the API. */
export class Office {
  readonly client: ApiClient;
  private token = '';

  private constructor(
    private readonly deployment: Deployment,
    readonly login: Login,
  ) {
    const { serverUrl } = login;
    this.client = createApiClient({ serverUrl, adapter: httpAdapter, getToken: () => this.token });
  }

  /** Creates the administrator, connects the stand-in and waits for the first full scan. */
  static async setUp(deployment: Deployment, refreshIntervalSeconds = 60): Promise<Office> {
    const [userName, password] = ['office', randomUUID()];
    const command = ['create-admin', '--user-name', userName, '--name', 'Office'];
    await deployment.runCommand(command, `${password}\n${password}\n`);
    const office = new Office(deployment, { serverUrl: deployment.apiUrl, userName, password });
    await office.signIn();
    const body = { ...(await deployment.sage.loadConnection()), refreshIntervalSeconds };
    await updateErpConnection({ client: office.client, body });
    await office.waitForFullScan();
    return office;
  }

  async signIn(): Promise<void> {
    this.token = (await requestSession(this.login)).token;
  }

  /** Creates a user, by default a rep with every customer and a rep's permissions. */
  async addUser(userName: string, access: Partial<NewUser> = {}): Promise<Login> {
    const { password } = this.login;
    const body = { ...REP_ACCESS, ...access, name: userName, userName, password };
    await createUser({ client: this.client, body });
    return { ...this.login, userName };
  }

  async addDevice(userName: string, access: Partial<NewUser> = {}): Promise<Device> {
    return Device.install(await this.addUser(userName, access), this.deployment.directory);
  }

  async runFullScan(): Promise<void> {
    await requestErpRefresh({ client: this.client });
    await this.waitForFullScan();
  }

  waitForFullScan(): Promise<void> {
    return waitUntil('the full scan has ended', async () => {
      const { mirror } = (await getErpConnection({ client: this.client })).data;
      return mirror.state === 'ok' && !mirror.isScanPending;
    });
  }

  /** Returns the first page of the submissions that have not reached the ERP. */
  async listSubmissions(): Promise<AdminSubmission[]> {
    return (await listSubmissions({ client: this.client })).data.submissions;
  }

  async resolveSubmission(
    { id, version }: Pick<AdminSubmission, 'id' | 'version'>,
    resolution: Omit<SubmissionResolution, 'version'>,
  ): Promise<void> {
    const body = { ...resolution, version };
    await resolveSubmission({ client: this.client, path: { submission_id: id }, body });
  }
}
