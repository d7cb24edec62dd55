import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { toAppError } from '@/lib/api/errors';
import type { ErpConnectionFields } from '@/lib/api/generated';
import { buildIntegerSchema, setServerError } from '@/lib/forms';

type Schema = ReturnType<typeof buildConnectionSchema>;
export type ConnectionForm = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

/** An empty secret keeps the stored one. */
export function buildConnectionSchema(t: TFunction) {
  const requiredText = z.string().trim().min(1, t('admin.required'));
  return z
    .object({
      companyCode: requiredText,
      userName: requiredText,
      password: z.string(),
      webServicesUrl: requiredText,
      sdataUrl: z.string().trim(),
      tableReader: z.enum(['sdata', 'sql']),
      sqlUrl: z.string(),
      idempotencyKeyField: requiredText.transform((name) =>
        /^comment$/i.test(name) ? 'Comment' : name.toUpperCase(),
      ),
      refreshIntervalSeconds: buildIntegerSchema(t, 1, 3600),
      fullScanIntervalMinutes: buildIntegerSchema(t, 1, 1440),
      historyMonths: buildIntegerSchema(t, 1, 120),
    })
    .refine(({ tableReader, sdataUrl }) => tableReader === 'sql' || sdataUrl !== '', {
      path: ['sdataUrl'],
      message: t('admin.erp.errors.sdataRequired'),
    });
}

export function buildConnectionValues(connection: ErpConnectionFields | null): z.input<Schema> {
  return {
    companyCode: connection?.companyCode ?? '',
    userName: connection?.userName ?? '',
    password: '',
    webServicesUrl: connection?.webServicesUrl ?? '',
    sdataUrl: connection?.sdataUrl ?? '',
    tableReader: connection?.tableReader ?? 'sdata',
    sqlUrl: '',
    idempotencyKeyField: connection?.idempotencyKeyField ?? 'Comment',
    refreshIntervalSeconds: String(connection?.refreshIntervalSeconds ?? 60),
    fullScanIntervalMinutes: String(connection?.fullScanIntervalMinutes ?? 60),
    historyMonths: String(connection?.historyMonths ?? 13),
  };
}

const SERVER_CHECKED_FIELDS = [
  'password',
  'sqlUrl',
  'webServicesUrl',
  'sdataUrl',
  'idempotencyKeyField',
] as const;

export function setConnectionError({ setError }: ConnectionForm, t: TFunction, error: unknown) {
  const field = SERVER_CHECKED_FIELDS.find((name) => name === toAppError(error).params.field);
  if (field) setError(field, { message: t(`admin.erp.errors.${field}`) }, { shouldFocus: true });
  else setServerError(setError, error);
}
