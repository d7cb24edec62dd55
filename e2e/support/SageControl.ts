import type { ErpConnectionUpdateWritable } from '@/lib/api/generated';

export type SageRow = Record<string, string>;

/** The stand-in's control API. */
export class SageControl {
  constructor(private readonly sageUrl: string) {}

  async sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await fetch(`${this.sageUrl}/control/${path}`, {
      method,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return response.json();
  }

  findRows(table: string, columnValues: SageRow): Promise<SageRow[]> {
    return this.sendRequest('GET', `tables/${table}?${new URLSearchParams(columnValues)}`);
  }

  upsertRows(table: string, rows: SageRow[]): Promise<SageRow[]> {
    return this.sendRequest('POST', `tables/${table}`, rows);
  }

  /** Returns the settings with which a server connects to the stand-in. */
  loadConnection(): Promise<ErpConnectionUpdateWritable> {
    return this.sendRequest('GET', 'connection');
  }

  setFaults(faults: Record<string, unknown>): Promise<unknown> {
    return this.sendRequest('PUT', 'faults', faults);
  }
}
