import { isDeepStrictEqual } from 'node:util';

import { getTableColumns, getTableName } from 'drizzle-orm';

import { SYNCED_TABLES, type SyncedTable } from '@/lib/sync/tables';

import type { Deployment } from './Deployment';
import { Device } from './Device';

type RowsById = Map<unknown, object>;

/** Each user has their own rows of these, so no device holds a whole table. */
const OWNED_TABLE_NAMES = ['users', 'hotlists', 'card_payments'];

async function loadDeviceRows({ database }: Device, table: SyncedTable): Promise<RowsById> {
  return new Map((await database.select().from(table)).map((row) => [row.id, row]));
}

/** Reads the device's columns from PostgreSQL, with decimals as text. */
async function loadMirrorRows(deployment: Deployment, table: SyncedTable): Promise<RowsById> {
  const columns = Object.values(getTableColumns(table)).map(({ name, dataType }) => {
    const serverName = name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    return `"${serverName}"${dataType === 'string' ? '::text' : ''} AS "${name}"`;
  });
  const query = `SELECT ${columns} FROM ${getTableName(table)} WHERE NOT is_deleted`;
  return new Map((await deployment.queryRows<{ id: string }>(query)).map((row) => [row.id, row]));
}

function listDifferences(label: string, actual: RowsById, expected: RowsById): string[] {
  return [...new Set([...actual.keys(), ...expected.keys()])]
    .filter((id) => !isDeepStrictEqual(actual.get(id), expected.get(id)))
    .map(
      (id) => `${label}: ${JSON.stringify({ has: actual.get(id), expected: expected.get(id) })}`,
    );
}

/**
 * Lists each row in which a device differs from a new installation by the same user, and in which
 * the first device, whose user must see all data, differs from PostgreSQL. No worker may be running.
 */
export async function checkMirror(deployment: Deployment, devices: Device[]): Promise<string[]> {
  const differences: string[] = [];
  for (const device of devices) {
    const newDevice = await Device.install(device.login, deployment.directory);
    for (const table of Object.values<SyncedTable>(SYNCED_TABLES)) {
      const label = `${getTableName(table)} of ${device.user.userName}`;
      const rows = await loadDeviceRows(device, table);
      differences.push(...listDifferences(label, rows, await loadDeviceRows(newDevice, table)));
      if (device === devices[0] && !OWNED_TABLE_NAMES.includes(getTableName(table))) {
        differences.push(...listDifferences(label, rows, await loadMirrorRows(deployment, table)));
      }
    }
    await newDevice.kill();
  }
  return differences;
}
